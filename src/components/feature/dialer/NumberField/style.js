import {StyleSheet} from 'react-native';
import {colors, sizes, type} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  number: {
    minHeight: sizes.target,
    padding: 0,
    fontFamily: type.display.fontFamily,
    fontSize: type.display.fontSize,
    color: colors.text,
    textAlign: 'center',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  smaller: {fontSize: type.title.fontSize},
  // Room for two lines, so that the keys do not move under the thumb.
  verdict: {minHeight: 34},
});
