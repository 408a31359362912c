import {useEffect, useState} from 'react';
import {Animated, Platform, View} from 'react-native';
import {styles, TRAVEL} from './style';

/** The drawing alone, for a larger control that is itself the switch. */
export function ToggleTrack({value, undecided}) {
  const offset = undecided ? TRAVEL / 2 : Number(Boolean(value)) * TRAVEL;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const slide = Animated.timing(translateX, {
      toValue: offset,
      duration: 150,
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [offset, translateX]);

  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          value && styles.thumbOn,
          {transform: [{translateX}]},
        ]}
      />
    </View>
  );
}
