import {View} from 'react-native';
import {IconButton, Spinner} from '../../../common';
import {styles} from './style';

/** `of` completes the label, as in "Play Harbor Realty". */
export function PlayButton({status, of, onPlay, onPause, ...props}) {
  const buffering = status === 'buffering';
  const playing = buffering || status === 'playing';
  const verb = playing ? 'Pause' : 'Play';
  return (
    <View>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={of ? `${verb} ${of}` : verb}
        onPress={() => (playing ? onPause() : onPlay())}
        tone={buffering ? 'clear' : 'onAccent'}
        {...props}
      />
      {buffering && <Spinner tone="onAccent" style={styles.spinner} />}
    </View>
  );
}
