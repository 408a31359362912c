import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {navigationRef} from '../../../navigator/navigationRef';
import {selectPlayer} from '../../../stores/slices/player';
import {AppText} from '../core/AppText';
import {Button} from '../core/Button';
import {Card} from '../core/Card';
import {Icon} from '../core/Icon';
import {styles} from './style';

// Clears the tab bar, or a screen's main button.
const LIFT = 88;

function ToastCard({message, failed, action, hide}) {
  const playerOpen = useSelector(state => Boolean(selectPlayer(state).track));
  useAnnouncement(message);
  // An offer belongs to its screen, and must never lie over a ringing call's buttons.
  useEffect(
    () => action && navigationRef.addListener('state', hide),
    [action, hide],
  );
  return (
    <View style={[styles.lane, playerOpen && styles.abovePlayer]}>
      <Card
        role="alert"
        style={[
          styles.toast,
          failed && styles.failed,
          !action && styles.untouchable,
        ]}>
        <Icon
          name={failed ? 'alert-circle-outline' : 'information-outline'}
          size={22}
          tone={failed ? 'danger' : 'highlight'}
        />
        <AppText variant="small" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            kind="link"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </Card>
    </View>
  );
}

const draw = ({isVisible, type, text1, props, hide}) =>
  isVisible && (
    <ToastCard
      message={text1}
      failed={type === 'error'}
      action={props.action}
      hide={hide}
    />
  );

const CONFIG = {info: draw, error: draw};

export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  return (
    <Toast config={CONFIG} position="bottom" bottomOffset={bottom + LIFT} />
  );
}
