import {StyleSheet} from 'react-native';
import {colors, column, radius, sizes, space} from '../../../constants/theme';

export const styles = StyleSheet.create({
  modal: {margin: 0},
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  grip: {
    height: sizes.target,
    alignSelf: 'center',
    marginBottom: -space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radius.md,
  },
  handle: {
    width: 40,
    height: 4,
    backgroundColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
});
