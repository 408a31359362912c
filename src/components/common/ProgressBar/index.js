import {View} from 'react-native';
import {styles} from './style';

export function ProgressBar({value, label, style}) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
}
