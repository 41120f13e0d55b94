import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={20} color={foreground} />
        <View style={styles.labels}>
          {title ? (
            <Text variant="detailStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail" color={foreground}>
            {message}
          </Text>
          {action && (
            <Touchable
              aria-label={action.label}
              onPress={() => action.onPress()}
              style={styles.action}
            >
              <Text
                variant="detailStrong"
                color={foreground}
                style={styles.actionLabel}
              >
                {action.label}
              </Text>
              <Icon name="chevron-forward" size={16} color={foreground} />
            </Touchable>
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.close')}
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: radii.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  labels: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
