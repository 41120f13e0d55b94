import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { useLocale } from '../../i18n/useLocale';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { formatDateRange } from '../history/formatDateRange';
import { useInstantFormatter } from '../sync/useInstantFormatter';
import { useOpenExport } from './useOpenExport';

export function LastExportCard(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatInstant = useInstantFormatter();
  const openExport = useOpenExport();
  const { lastExport } = useAppSelector(selectPreferences);

  if (!lastExport) {
    return null;
  }
  const exportText = t('export.lastExport.detail', {
    format: lastExport.format.toUpperCase(),
    time: formatInstant(lastExport.exportedAt),
  });
  return (
    <Card onPress={() => openExport(lastExport)}>
      <CardHeader
        icon="document-text-outline"
        title={t('export.lastExport.title')}
        detail={`${formatDateRange(lastExport, locale)}\n${exportText}`}
        trailing={
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        }
      />
      {lastExport.unsentCount > 0 && (
        <Badge
          icon="warning"
          tone="warning"
          label={t('export.lastExport.omitted', {
            count: lastExport.unsentCount,
          })}
        />
      )}
    </Card>
  );
}
