import {StyleSheet} from 'react-native';
import {colors, radius, sizes, space, type} from '../../../../constants/theme';

export const styles = StyleSheet.create({
  field: {gap: space.sm},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    // No line height: iOS would draw a single line off centre.
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
