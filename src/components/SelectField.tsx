import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  icon?: IconName;
  /** `null` shows `placeholder`, or else a prompt to choose. */
  valueText: string | null;
  placeholder?: string;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a picker or a bottom sheet. */
export function SelectField({
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const displayedText = valueText ?? placeholder ?? t('common.select');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.frame, Boolean(error) && inputStyles.invalid]}>
        <Touchable
          aria-label={`${label}, ${displayedText}`}
          onPress={handlePress}
          style={styles.button}
        >
          {icon && <Icon name={icon} size={20} color="accent" />}
          <Text
            color={valueText === null ? 'textSecondary' : 'text'}
            style={styles.value}
          >
            {displayedText}
          </Text>
          {!icon && (
            <Icon name="chevron-down" size={20} color="textSecondary" />
          )}
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label })}
            color="controlOutline"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
