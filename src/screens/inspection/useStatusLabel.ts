import type { ViewStatus } from '@frimas/domain/inspection/gridView';
import { CELL_STATUS_LABELS } from '@frimas/domain/inspection/inspectionLabels';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/useLocale';

export function useStatusLabel(): (status: ViewStatus) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return status =>
    status === 'notSynced'
      ? t('inspection.notSynced')
      : CELL_STATUS_LABELS[status][locale];
}
