import { formatSafeRange } from '@frimas/domain/format/temperature';
import { APPLIANCE_TYPE_LABELS } from '@frimas/domain/labels/recordLabels';
import { hasRegulatoryLimits } from '@frimas/domain/readings/applianceDefaults';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import type { MeasuredAppliance } from './useReadingEntry';

export function ApplianceHeading({
  appliance,
}: {
  appliance: MeasuredAppliance;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View>
      <Text role="heading" variant="section" align="center">
        {appliance.name}
      </Text>
      <Text variant="label" align="center">
        {APPLIANCE_TYPE_LABELS[appliance.type][locale]} ·{' '}
        {formatSafeRange(appliance, locale)}
      </Text>
      {hasRegulatoryLimits(appliance) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('readings.regulatorySource')}
        </Text>
      )}
    </View>
  );
}
