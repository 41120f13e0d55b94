import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="label">
        {isOptional ? t('common.optionalField', { label }) : label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
