import {View} from 'react-native';
import {useGoTo} from '../../../hooks/useGoTo';
import {ROUTES} from '../../../navigator/config/routeNames';
import {BalancePill} from '../../feature/billing/BalancePill';
import {IconButton} from '../core/IconButton';
import {Wordmark} from '../Wordmark';
import {styles} from './style';

export function TabHeader() {
  const goTo = useGoTo();
  return (
    <View style={styles.header}>
      <Wordmark style={styles.wordmark} />
      <BalancePill />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => goTo(ROUTES.Settings)}
      />
    </View>
  );
}
