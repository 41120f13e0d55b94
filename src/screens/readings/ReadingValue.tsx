import { formatTemperature } from '@frimas/domain/format/temperature';
import type { Reading } from '@frimas/domain/records/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';

/** A stored value at the end of a row. */
export function ReadingValue({
  reading,
}: {
  reading: Pick<Reading, 'valueC' | 'inRange'>;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View>
      <Text
        variant="section"
        color={reading.inRange ? 'text' : 'danger'}
        align="right"
        maxFontSizeMultiplier={1.3}
      >
        {formatTemperature(reading.valueC, locale)}
      </Text>
      {!reading.inRange && (
        <Text
          variant="captionStrong"
          color="danger"
          align="right"
          maxFontSizeMultiplier={1.3}
        >
          {t('readings.outOfRange')}
        </Text>
      )}
    </View>
  );
}
