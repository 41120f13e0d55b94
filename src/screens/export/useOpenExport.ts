import { useTranslation } from 'react-i18next';
import type { ExportedFile } from '../../database/deviceState';
import { useStackNavigation } from '../../navigation/stack';
import { useShareFile } from './useShareFile';

/** Returns a function that previews a PDF, or shares a CSV, which has no preview. */
export function useOpenExport(): (file: ExportedFile) => void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shareFile = useShareFile();
  return ({ path, format }) => {
    if (format === 'pdf') {
      navigation.navigate('PdfPreview', {
        path,
        title: t('export.previewTitle'),
      });
    } else {
      shareFile(path, format);
    }
  };
}
