import { formatDate } from '@frimas/domain/format/dateTime';
import { localizeNumber } from '@frimas/domain/format/temperature';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/layout';
import { typography } from '../../theme/typography';
import type { ChartLayout } from './chartLayout';

const LABEL_WIDTH = 64;
// The labels have fixed positions. The selected value and the statistics scale with the system font.
const LABEL_PROPS = {
  variant: 'caption',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.1,
  numberOfLines: 1,
} as const;

export function ChartAxes({ layout }: { layout: ChartLayout }): ReactElement {
  const locale = useLocale();
  const { plotArea } = layout;
  return (
    <>
      {layout.valueTicks.map(({ valueC, y }) => (
        <Text
          key={valueC}
          {...LABEL_PROPS}
          align="right"
          style={[
            styles.label,
            {
              left: plotArea.left - spacing.xs - LABEL_WIDTH,
              top: y - typography.caption.lineHeight / 2,
            },
          ]}
        >
          {localizeNumber(String(valueC), locale)}°
        </Text>
      ))}
      {layout.dateTicks.map(({ date, x }) => (
        <Text
          key={date}
          {...LABEL_PROPS}
          align="center"
          style={[
            styles.label,
            { left: x - LABEL_WIDTH / 2, top: plotArea.bottom + spacing.sm },
          ]}
        >
          {formatDate(date, locale, 'short')}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
});
