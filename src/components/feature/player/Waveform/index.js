import Slider from '@react-native-community/slider';
import {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {formatDuration} from '#contract';
import {colors} from '../../../../constants/theme';
import {fitLevels} from '../../../../utils/archive/timeline';
import {BAR_PITCH, SIDE_HEIGHT, styles} from './style';

const KEY_STEPS = {
  ArrowLeft: -5,
  ArrowDown: -5,
  ArrowRight: 5,
  ArrowUp: 5,
  Home: -Infinity,
  End: Infinity,
};

function SideOfCall({levels = [], count, played, gaps, style, barStyle}) {
  const isPaused = bar =>
    gaps.some(([from, to]) => bar + 1 > from * count && bar < to * count);
  return (
    <View style={[styles.side, style]}>
      {fitLevels(levels, count).map((level, bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            barStyle,
            {height: level * SIDE_HEIGHT},
            bar >= played && styles.unplayed,
            level === 0 && isPaused(bar) && styles.gap,
          ]}
        />
      ))}
    </View>
  );
}

const Bars = memo(({waveform, pauses = [], durationSec, ...shared}) => {
  const gaps = pauses.map(({startSec, endSec}) => [
    startSec / durationSec,
    endSec / durationSec,
  ]);
  return (
    <>
      <SideOfCall
        {...shared}
        gaps={gaps}
        levels={waveform?.them}
        style={styles.above}
        barStyle={styles.them}
      />
      <SideOfCall
        {...shared}
        gaps={gaps}
        levels={waveform?.me}
        barStyle={styles.me}
      />
    </>
  );
});

/** Their voice above the line and the user's below, under an unseen slider. */
export function Waveform({positionSec, onScrub, onSeek, ...drawing}) {
  const {durationSec} = drawing;
  const [width, setWidth] = useState(0);
  const sliding = useRef(false);
  const share = positionSec / durationSec;
  const count = Math.floor(width / BAR_PITCH);

  function stepByKey(event) {
    if (event.key in KEY_STEPS) {
      event.preventDefault();
      onSeek(positionSec + KEY_STEPS[event.key]);
    }
  }

  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <Bars {...drawing} count={count} played={Math.round(share * count)} />
      <View style={[styles.cursor, {left: `${100 * share}%`}]} />
      <Slider
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        tabIndex={0}
        tapToSeek
        value={positionSec}
        maximumValue={durationSec}
        minimumTrackTintColor={colors.clear}
        maximumTrackTintColor={colors.clear}
        thumbTintColor={colors.clear}
        onKeyDown={stepByKey}
        onSlidingStart={() => (sliding.current = true)}
        // A screen reader changes the value without sliding.
        onValueChange={value => (sliding.current ? onScrub : onSeek)(value)}
        onSlidingComplete={value => {
          sliding.current = false;
          onSeek(value);
        }}
        style={styles.slider}
      />
    </View>
  );
}
