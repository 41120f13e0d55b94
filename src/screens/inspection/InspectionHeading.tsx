import { INSPECTION_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import { LOGBOOK_LABEL } from '@frimas/domain/labels/regulatoryReferences';
import type { Restaurant } from '@frimas/domain/records/restaurant';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/layout';
import { SyncNotice } from './SyncNotice';

interface InspectionHeadingProps {
  restaurant: Restaurant;
  outOfRangeCount: number;
  onShowOutOfRange: () => void;
}

export function InspectionHeading({
  restaurant,
  outOfRangeCount,
  onShowOutOfRange,
}: InspectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View style={styles.heading}>
      <View>
        <Text variant="captionStrong" color="primary">
          {LOGBOOK_LABEL[locale]}
        </Text>
        <Text role="heading" variant="title">
          {restaurant.name}
        </Text>
        <Text variant="detail">
          {t('inspection.labelledValue', {
            label: INSPECTION_LABELS.permitNumber[locale],
            value: restaurant.permitNumber || '–',
          })}
        </Text>
      </View>
      <SyncNotice timezone={restaurant.timezone} />
      {outOfRangeCount > 0 && (
        <Button
          isCompact
          variant="neutral"
          icon="arrow-down"
          label={t('inspection.showOutOfRange', { count: outOfRangeCount })}
          onPress={onShowOutOfRange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.md },
});
