import {View} from 'react-native';
import {styles} from './style';

const BARS = 44;
const TURN = 11;

// Each turn swells and fades, with an uneven grain like that of speech.
const loudness = bar =>
  Math.sin((Math.PI * ((bar % TURN) + 0.8)) / (TURN + 0.6)) *
  (0.68 + 0.32 * Math.sin(bar * 2.3));

function Voice({speaksFirst, style, barStyle}) {
  return (
    <View style={[styles.voice, style]}>
      {Array.from({length: BARS}, (_, bar) => {
        const speaking = (Math.floor(bar / TURN) % 2 === 0) === speaksFirst;
        const height = `${speaking ? loudness(bar) * 100 : 0}%`;
        return <View key={bar} style={[styles.bar, barStyle, {height}]} />;
      })}
    </View>
  );
}

/** A drawing of two people taking turns, as a recording's waveform shows them. */
export function TwoVoices() {
  return (
    <View aria-hidden style={styles.drawing}>
      <Voice speaksFirst style={styles.above} barStyle={styles.them} />
      <Voice speaksFirst={false} barStyle={styles.me} />
    </View>
  );
}
