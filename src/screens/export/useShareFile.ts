import type { ExportFormat } from '@frimas/domain/api/exports';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../store/useAsyncAction';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
};

/** Returns a function that opens the share sheet for a `FileStore` path, or shows a toast if it cannot. */
export function useShareFile(): (
  path: string,
  format: ExportFormat,
) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  return useAsyncAction((path: string, format: ExportFormat) =>
    sharing
      .shareFile(path, MIME_TYPES[format])
      .catch(() => showToast(t('export.shareFailed'), 'danger')),
  ).run;
}
