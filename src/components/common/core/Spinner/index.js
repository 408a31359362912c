import {ActivityIndicator} from 'react-native';
import {colors} from '../../../../constants/theme';

/** Decoration: the text or control beside it says what is going on. */
export function Spinner({tone = 'accent', ...props}) {
  return <ActivityIndicator aria-hidden color={colors[tone]} {...props} />;
}
