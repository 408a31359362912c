import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {IconButton} from '../core/IconButton';
import {styles} from './style';

export function StackHeader({title, onBack, children}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        iconSize={30}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.middle}>
        {title ? (
          <AppText
            heading
            aria-level={1}
            variant="heading"
            numberOfLines={1}
            style={styles.title}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
