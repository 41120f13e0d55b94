import { exportRequestSchema } from '@frimas/domain/api/exports';
import { getPresetRange } from '@frimas/domain/history/rangePresets';
import type { DateRange } from '@frimas/domain/time/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FailureBanner } from '../../components/FailureBanner';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n/useLocale';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { formatDateRange } from '../history/formatDateRange';
import { ExportFields, type ExportSettings } from './ExportFields';
import { ExportProgress } from './ExportProgress';
import { LastExportCard } from './LastExportCard';
import { useExport } from './useExport';

interface ExportFormProps {
  initialRange: DateRange | null;
  currentDate: string;
}

export function ExportForm({
  initialRange,
  currentDate,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useStackNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const [settings, setSettings] = useState<ExportSettings>({
    ...(initialRange ?? getPresetRange('last30Days', currentDate)),
    locale,
    format: 'pdf',
  });
  const { format, ...request } = settings;
  const { step, startExport, cancelExport } = useExport(request, format);

  if (step.name === 'syncing' || step.name === 'downloading') {
    return (
      <Screen title={t('export.title')}>
        <ExportProgress
          step={step}
          rangeText={formatDateRange(request, locale)}
          onCancel={cancelExport}
        />
      </Screen>
    );
  }

  const failure = step.name === 'idle' ? step.failure : undefined;
  const isOffline = !isOnline || failure?.kind === 'unreachable';
  return (
    <Screen
      title={t('export.title')}
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button
            label={t(`export.start.${format}`)}
            isDisabled={!exportRequestSchema.safeParse(request).success}
            onPress={() => startExport(0)}
          />
        </>
      }
    >
      {isOffline && (
        <>
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('export.offline.title')}
            message={t('export.offline.message')}
            action={{
              label: t('export.offline.action'),
              onPress: () => navigation.navigate('Inspection'),
            }}
          />
          <LastExportCard />
        </>
      )}
      <ExportFields
        settings={settings}
        currentDate={currentDate}
        onChange={setSettings}
      />
      {!isOffline && <LastExportCard />}
      {step.name === 'confirmation' && (
        <Dialog
          icon="cloud-upload-outline"
          title={t('export.unsent.title', { count: step.unsentCount })}
          message={t('export.unsent.message', { count: step.unsentCount })}
          confirmLabel={t('export.unsent.confirm')}
          onConfirm={() => startExport(step.unsentCount)}
          onCancel={cancelExport}
        >
          <Button
            variant="text"
            isCompact
            label={t('export.unsent.review')}
            onPress={() => {
              cancelExport();
              navigation.navigate('Sync');
            }}
          />
        </Dialog>
      )}
    </Screen>
  );
}
