import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { ExportStep } from './useExport';

const KILOBYTE_BYTES = 1000;

interface ExportProgressProps {
  step: Extract<ExportStep, { name: 'syncing' | 'downloading' }>;
  rangeText: string;
  onCancel: () => void;
}

/** The server streams the file with no `Content-Length`, so progress is a byte count. */
export function ExportProgress({
  step,
  rangeText,
  onCancel,
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation();

  function getStatusText(): string {
    if (step.name === 'syncing') {
      return t('export.syncing');
    }
    const kilobyteCount = Math.ceil(step.receivedByteCount / KILOBYTE_BYTES);
    return kilobyteCount === 0
      ? t('export.preparing')
      : t('export.downloading', { kilobyteCount });
  }

  return (
    <View style={styles.progress}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessible
        accessibilityLabel={t('common.loading')}
      />
      <Text variant="section" align="center">
        {rangeText}
      </Text>
      <Text color="textSecondary" align="center">
        {getStatusText()}
      </Text>
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
