import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import type { StackScreenProps } from '../../navigation/routes';
import { useShareFile } from './useShareFile';

function PdfDocument({ path }: { path: string }): ReactElement {
  const { t } = useTranslation();
  const { files, PdfView } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    files.getUri(path).then(setUri, () => setHasError(true));
  }, [files, path]);

  if (hasError) {
    return (
      <EmptyState
        icon="document-outline"
        title={t('export.previewFailed.title')}
        message={t('export.previewFailed.message')}
      />
    );
  }
  return uri ? (
    <PdfView uri={uri} onError={() => setHasError(true)} />
  ) : (
    <LoadingState />
  );
}

export function PdfPreviewScreen({
  route,
}: StackScreenProps<'PdfPreview'>): ReactElement {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const { path, title } = route.params;

  return (
    <Screen
      title={title}
      isScrollable={false}
      contentStyle={styles.content}
      footer={
        <Button
          icon="share-outline"
          label={t('export.shareOrPrint')}
          onPress={() => shareFile(path, 'pdf')}
        />
      }
    >
      <PdfDocument key={path} path={path} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
});
