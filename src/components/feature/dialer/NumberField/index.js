import {Platform, TextInput, View} from 'react-native';
import {formatNumber} from '#contract';
import {colors} from '../../../../constants/theme';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {showKeys} from '../../../../utils/dialling';
import {AppText} from '../../../common';
import {styles} from './style';

const UNSUPPORTED = 'Destination not supported';
const EMERGENCY_ROUTE =
  Platform.OS === 'web'
    ? 'Call from a phone.'
    : 'This opens your phone’s own dialer.';
const LONGEST_AT_FULL_SIZE = 14;

function hintFor({destination, ownE164, online}, name) {
  const {verdict, region, reason} = destination;
  if (verdict === 'emergency') {
    return `Saidso does not carry emergency calls. ${EMERGENCY_ROUTE}`;
  }
  if (!reason && !online) {
    return 'Calling is off until you are back online.';
  }
  if (reason || !ownE164) {
    return reason;
  }
  const own = formatNumber(ownE164);
  return region ? `${name ?? region} · they see ${own}` : `They see ${own}`;
}

/** A real field, for pasting and editing, that leaves typing to the keypad. */
export function NumberField({dialer, name}) {
  const {keys, destination} = dialer;
  const shown = showKeys(keys);
  const refused = destination.verdict === 'refused';
  useAnnouncement(refused && `${UNSUPPORTED}. ${destination.reason}`);

  return (
    <View>
      <TextInput
        aria-label="Phone number"
        aria-invalid={refused}
        value={shown}
        placeholder="Enter a number"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.2}
        onChangeText={dialer.edit}
        onSubmitEditing={dialer.call}
        style={[
          styles.number,
          (!shown || shown.length > LONGEST_AT_FULL_SIZE) && styles.smaller,
        ]}
      />
      <View role="status" style={styles.verdict}>
        {refused && (
          <AppText center variant="caption" weight="semibold" tone="highlight">
            {UNSUPPORTED}
          </AppText>
        )}
        <AppText center variant="caption" numberOfLines={name ? 2 : undefined}>
          {hintFor(dialer, name)}
        </AppText>
      </View>
    </View>
  );
}
