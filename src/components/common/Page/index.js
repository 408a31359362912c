import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {glow, radius} from '../../../constants/theme';
import {styles} from './style';

const BOTTOM_LEFT = {x: 0, y: 1};
const TOP_RIGHT = {x: 1, y: 0};

/**
 * Without `scroll`, the children bring their own list and keep it to the column.
 * A page that can be left with no control needs `tabIndex` to scroll by keyboard.
 */
export function Page({
  header,
  footer,
  scroll = true,
  tabIndex,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? radius.md : insets.bottom,
  };

  return (
    <View style={[styles.page, safeArea]}>
      <LinearGradient
        colors={glow.colors}
        locations={glow.locations}
        start={BOTTOM_LEFT}
        end={TOP_RIGHT}
        style={styles.glow}
      />
      {/* Edge to edge, Android no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.column}>{header}</View>
        {scroll ? (
          <ScrollView
            tabIndex={tabIndex}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
