import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatDuration, formatNumber} from '#contract';
import {useAddressBook} from '../../../../hooks/useAddressBook';
import {useDates} from '../../../../hooks/useClock';
import {useGoTo} from '../../../../hooks/useGoTo';
import {usePlayer, usePlayStatus} from '../../../../hooks/usePlayer';
import {useTagsOf} from '../../../../hooks/useTags';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {selectDownloaded} from '../../../../stores/slices/downloads';
import {kindOf} from '../../../../utils/archive/wording';
import {AppText, Avatar, Card, Chip, Icon, Touchable} from '../../../common';
import {Excerpt} from './Excerpt';
import {RowPlayButton} from './RowPlayButton';
import {styles} from './style';

const Sign = ({icon, label}) => (
  <View role="img" aria-label={label}>
    <Icon name={icon} size={14} tone="muted" />
  </View>
);

const TickBox = ({ticked}) =>
  ticked ? (
    <Avatar brand icon="check" size={40} />
  ) : (
    <View style={styles.unticked} />
  );

function Headline({recording, dated, tickBox}) {
  const {id, title, state, remoteE164, startedAt, durationSec} = recording;
  const {formatClock, formatDayAndClock} = useDates();
  const name = useAddressBook().nameFor(remoteE164);
  const downloaded = useSelector(store => selectDownloaded(store, id));
  const facts = [
    recording.voicemail && 'Voicemail',
    (dated ? formatDayAndClock : formatClock)(startedAt),
    formatDuration(durationSec),
  ];
  return (
    <View style={[styles.headline, state === 'ready' && styles.beforeButton]}>
      {tickBox ?? <Avatar name={name} size={40} />}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={1}>
          {name ?? formatNumber(remoteE164)}
        </AppText>
        {title ? (
          <AppText variant="small" tone="highlight" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        <View style={styles.facts}>
          <Sign {...kindOf(recording)} />
          <AppText variant="caption" tone="muted" style={styles.shrinking}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          {downloaded && <Sign icon="arrow-down-circle" label="Downloaded" />}
        </View>
      </View>
      {state === 'processing' && (
        <Chip small selected busy label="Processing" />
      )}
      {state === 'failed' && (
        <Chip small icon="alert-circle-outline" label="Failed" />
      )}
    </View>
  );
}

/** `dated` adds the day, for a list with no day headings. */
export const RecordingRow = memo(({recording, selection, dated}) => {
  const {id, state, hit} = recording;
  const goTo = useGoTo();
  const tags = useTagsOf(recording);
  const player = usePlayer(recording);
  const inPlayer = usePlayStatus(id) !== 'idle';
  const ticked = selection.has(recording);
  const tick = () => selection.toggle(recording);
  const atSec = hit?.atSec ?? undefined;

  function open() {
    if (atSec !== undefined) {
      player.play(atSec);
    }
    goTo(ROUTES.RecordingDetail, {recordingId: id, ...(atSec && {atSec})});
  }

  return (
    <Card warm={selection.active ? ticked : inPlayer} style={styles.card}>
      <Touchable
        onPress={open}
        onLongPress={tick}
        {...(selection.active && {
          role: 'checkbox',
          'aria-checked': ticked,
          onPress: tick,
        })}
        style={styles.body}>
        <Headline
          recording={recording}
          dated={dated}
          tickBox={selection.active ? <TickBox ticked={ticked} /> : null}
        />
        <Excerpt recording={recording} />
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map(tag => (
              <Chip key={tag.id} small selected label={tag.name} />
            ))}
          </View>
        )}
      </Touchable>
      {state === 'ready' && !selection.active && (
        <View style={styles.button}>
          <RowPlayButton recording={recording} player={player} atSec={atSec} />
        </View>
      )}
    </Card>
  );
});
