import {formatNumber} from '#contract';
import {updateAccount} from '../../../../api/account';
import {useAccountChange} from '../../../../hooks/useAccountChange';
import {useGoTo} from '../../../../hooks/useGoTo';
import {useSheet} from '../../../../hooks/useSheet';
import {useToast} from '../../../../hooks/useToast';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {Banner, Chip, Row, Section, ToggleRow} from '../../../common';

const LAWS_VARY =
  'Recording laws vary by place. Some require everyone’s consent, and an area code does not tell you where someone is.';

function AccountSwitch({user, field, askBeforeOff, ...row}) {
  const openSheet = useSheet();
  const {showError} = useToast();
  const change = useAccountChange(value => updateAccount({[field]: value}), {
    scope: {id: 'account'},
    onError: showError,
  });

  async function set(value) {
    if (value || !askBeforeOff || (await openSheet('confirm', askBeforeOff))) {
      change.mutate(value);
    }
  }

  const value = change.isPending ? change.variables : user[field];
  return <ToggleRow value={value} onChange={set} {...row} />;
}

export function CallSettings({account: {user, recorderLine}}) {
  const goTo = useGoTo();
  return (
    <>
      <Section title="Calls">
        <Row
          icon="shield-check-outline"
          title="Caller ID"
          detail={formatNumber(user.phoneE164)}
          trailing={
            <Chip
              small
              selected={user.callerIdVerified}
              label={user.callerIdVerified ? 'Verified' : 'Not verified'}
            />
          }
        />
        <Row
          icon="phone-forward-outline"
          title="Forwarding Setup"
          detail={
            recorderLine
              ? `Recorder line ${formatNumber(recorderLine.numberE164)}`
              : 'Your recorder line was released'
          }
          onPress={() => goTo(ROUTES.ForwardingSetup)}
        />
        <AccountSwitch
          user={user}
          field="textWhenUnreachable"
          icon="cellphone-message"
          title="Text me about calls"
          detail="When the app cannot ring, a text links to the waiting call"
        />
        <AccountSwitch
          user={user}
          field="announceRecording"
          icon="bullhorn-outline"
          title="Recording announcement"
          detail="Both sides hear that the call is recorded"
          askBeforeOff={{
            title: 'Turn off the announcement?',
            message: `${LAWS_VARY} Without the announcement, getting consent is up to you.`,
            confirmLabel: 'Turn off',
            danger: true,
          }}
        />
      </Section>
      <Banner icon="scale-balance" message={LAWS_VARY} />
    </>
  );
}
