import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radii, sizes } from '../theme/layout';

/** The frame that text inputs and picker fields share. */
export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.inputHeight,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
