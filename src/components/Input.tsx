import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import { typography } from '../theme/typography';
import { FocusedInputContext } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';
import { Text } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Shown after the value, such as `°C`. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A framed `TextInput` with no label. Screens use `TextField` or `SearchField`. */
export function Input({
  icon,
  unit,
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...textInputProps
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const focusedInputRef = useContext(FocusedInputContext);

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    if (focusedInputRef) {
      focusedInputRef.current = frameRef.current;
    }
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    if (focusedInputRef?.current === frameRef.current) {
      focusedInputRef.current = null;
    }
    onBlur?.(event);
  }

  return (
    <View
      ref={frameRef}
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon
            name={icon}
            size={20}
            color={isFocused ? 'accent' : 'textSecondary'}
          />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, textInputProps.multiline && styles.multiline]}
        {...textInputProps}
      />
      {unit ? (
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
  unit: { marginLeft: -spacing.sm, paddingRight: spacing.md },
});
