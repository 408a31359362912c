import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../../../../constants/theme';

/** Write `name` as a whole string: the browser build keeps only the icons it finds in the source. */
export function Icon({name, size = 24, tone = 'text', style}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={style}
    />
  );
}
