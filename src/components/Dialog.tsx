import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

interface DialogProps {
  isVisible?: boolean;
  icon?: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner in the confirm button. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible = true,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }
  return (
    <ModalOverlay label={title} justifyContent="center" onClose={onCancel}>
      <View
        style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}
      >
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {icon && (
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={onCancel}
            />
          </View>
        </FormScrollView>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '92%',
    maxWidth: 420,
    borderRadius: radii.xxl,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
