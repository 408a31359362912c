import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatDuration} from '#contract';
import {useGoTo} from '../../../../hooks/useGoTo';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {startPlaying} from '../../../../player/startPlaying';
import {
  playerClosed,
  playingSet,
  selectPlayer,
  selectPlayStatus,
  selectPosition,
} from '../../../../stores/slices/player';
import {AppText, Gradient, IconButton, Touchable} from '../../../common';
import {PlayButton} from '../PlayButton';
import {styles} from './style';

function Bar({track, floating}) {
  const {id, title, durationSec} = track;
  const dispatch = useDispatch();
  const goTo = useGoTo();
  const status = useSelector(state => selectPlayStatus(state, id));
  const second = useSelector(state => Math.floor(selectPosition(state, id)));
  const played = {width: `${(100 * second) / durationSec}%`};

  return (
    <View
      role="region"
      aria-label="Now playing"
      style={[styles.bar, floating ? styles.floating : styles.underTabs]}>
      <Gradient />
      <View style={styles.controls}>
        <PlayButton
          status={status}
          iconSize={28}
          onPlay={() => dispatch(startPlaying(track))}
          onPause={() => dispatch(playingSet(false))}
        />
        <Touchable
          aria-label={`Open ${title}`}
          onPress={() => goTo(ROUTES.RecordingDetail, {recordingId: id})}
          style={styles.middle}>
          <AppText
            variant="small"
            weight="semibold"
            tone="onAccent"
            numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.played, played]} />
            <View style={styles.unplayed} />
          </View>
        </Touchable>
        <AppText variant="caption" tone="onAccent" style={styles.time}>
          {formatDuration(second)}
        </AppText>
        <IconButton
          icon="close"
          label="Close player"
          tone="onAccent"
          onPress={() => dispatch(playerClosed())}
        />
      </View>
    </View>
  );
}

/** Sits on the tab bar, or with `floating` at the foot of a screen that has none. */
export function MiniPlayer({floating}) {
  const track = useSelector(state => selectPlayer(state).track);
  return (
    track && (
      <View style={floating && styles.lane}>
        <Bar track={track} floating={floating} />
      </View>
    )
  );
}
