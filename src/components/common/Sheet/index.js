import {useMemo} from 'react';
import {
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../../constants/theme';
import {Touchable} from '../core/Touchable';
import {styles} from './style';

const SLIDE_IN_MS = 240;
const SLIDE_OUT_MS = 180;
const SWIPE_DISTANCE = 32;

export function Sheet({visible, label, onDismiss, onHidden, children}) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, {dy}) => dy > space.sm,
        onPanResponderRelease: (_, {dy}) => dy > SWIPE_DISTANCE && onDismiss(),
      }),
    [onDismiss],
  );

  return (
    <Modal
      aria-label={label}
      isVisible={visible}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver={Platform.OS !== 'web'}
      animationInTiming={SLIDE_IN_MS}
      animationOutTiming={SLIDE_OUT_MS}
      backdropTransitionInTiming={SLIDE_IN_MS}
      backdropTransitionOutTiming={SLIDE_OUT_MS}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.scrim}
        />
      }
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, {marginTop: insets.top + space.xl}]}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <View {...swipe.panHandlers}>
            <Touchable
              aria-label="Close sheet"
              onPress={onDismiss}
              style={styles.grip}>
              <View style={styles.handle} />
            </Touchable>
          </View>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
