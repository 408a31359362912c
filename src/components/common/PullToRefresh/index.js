import {RefreshControl} from 'react-native';
import {colors} from '../../../constants/theme';

export const PullToRefresh = props => (
  <RefreshControl
    tintColor={colors.accent}
    colors={[colors.accent]}
    progressBackgroundColor={colors.card}
    {...props}
  />
);
