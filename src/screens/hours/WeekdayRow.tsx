import type { DailyHours } from '@frimas/domain/records/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n/useLocale';
import { sizes, spacing } from '../../theme/layout';
import { describeDailyHours } from './describeDailyHours';

interface WeekdayRowProps {
  name: string;
  hours: DailyHours | null;
  onPress: () => void;
}

export function WeekdayRow({
  name,
  hours,
  onPress,
}: WeekdayRowProps): ReactElement {
  const { t } = useTranslation();
  const hoursText = describeDailyHours(hours, useLocale(), t);
  return (
    <Touchable
      aria-label={`${name}, ${hoursText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="bodyStrong">{name}</Text>
      <Text
        variant="label"
        color={hours ? 'text' : 'textSecondary'}
        align="right"
        style={styles.hours}
      >
        {hoursText}
      </Text>
      <Icon name="chevron-forward" size={20} color="controlOutline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  hours: { flex: 1 },
});
