import { formatResult } from '@frimas/domain/history/describeEntry';
import type { EntryVersion } from '@frimas/domain/history/historyEntry';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import type { TextVariant } from '../../theme/typography';

interface ResultTextProps {
  version: EntryVersion;
  variant: TextVariant;
  /** Strikes the result through, as on paper. */
  isReplaced?: boolean;
}

export function ResultText({
  version,
  variant,
  isReplaced = false,
}: ResultTextProps): ReactElement {
  const locale = useLocale();
  const isOutOfRange =
    version.entityType === 'reading' && !version.record.inRange;
  const inRangeColor = isReplaced ? 'textSecondary' : 'text';
  return (
    <Text
      variant={variant}
      color={isOutOfRange ? 'danger' : inRangeColor}
      maxFontSizeMultiplier={1.4}
      style={isReplaced && styles.replaced}
    >
      {formatResult(version, locale)}
    </Text>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
});
