import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatDuration} from '#contract';
import {useNotes} from '../../../../hooks/useNotes';
import {usePlayer, usePlayStatus} from '../../../../hooks/usePlayer';
import {
  rateStepped,
  selectPlayer,
  selectPosition,
  SKIP_SEC,
} from '../../../../stores/slices/player';
import {AppText, Card, Chip, IconButton} from '../../../common';
import {PlayButton} from '../PlayButton';
import {Waveform} from '../Waveform';
import {styles} from './style';

const Time = ({seconds}) => (
  <AppText variant="caption" tone="muted" style={styles.time}>
    {formatDuration(seconds)}
  </AppText>
);

export function PlayerCard({recording, detail}) {
  // The call's own length, not the MP3's, so that the row and the player agree.
  const {id, durationSec} = recording;
  const dispatch = useDispatch();
  const {play, pause, seekTo, seekBy} = usePlayer(recording);
  const {addBookmark} = useNotes(id);
  const status = usePlayStatus(id);
  const rate = useSelector(state => selectPlayer(state).rate);
  const playedSec = useSelector(state => selectPosition(state, id));
  const [scrubbedSec, setScrubbedSec] = useState(null);
  const positionSec = scrubbedSec ?? playedSec;

  return (
    <Card role="region" label="Player">
      <Waveform
        waveform={detail?.waveform}
        pauses={detail?.pauses}
        durationSec={durationSec}
        positionSec={positionSec}
        onScrub={setScrubbedSec}
        onSeek={seconds => {
          seekTo(seconds);
          setScrubbedSec(null);
        }}
      />
      <View style={styles.times}>
        <Time seconds={positionSec} />
        <Time seconds={durationSec} />
      </View>
      <View style={styles.controls}>
        <Chip
          selected
          label={`${rate}x`}
          aria-label={`Speed ${rate}x`}
          onPress={() => dispatch(rateStepped())}
          style={styles.outer}
        />
        <IconButton
          icon="rewind-10"
          label={`Back ${SKIP_SEC} seconds`}
          iconSize={30}
          onPress={() => seekBy(-SKIP_SEC)}
        />
        <PlayButton
          kind="brand"
          size={64}
          iconSize={36}
          status={status}
          onPlay={play}
          onPause={pause}
        />
        <IconButton
          icon="fast-forward-10"
          label={`Forward ${SKIP_SEC} seconds`}
          iconSize={30}
          onPress={() => seekBy(SKIP_SEC)}
        />
        <IconButton
          icon="bookmark-plus-outline"
          label="Bookmark this moment"
          onPress={() => addBookmark(positionSec)}
          style={styles.outer}
        />
      </View>
    </Card>
  );
}
