import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { DeliveryCorrectionForm } from '../deliveries/DeliveryCorrectionForm';
import { EntryLoader } from '../history/EntryLoader';
import type { EntryProps } from '../history/EntryProps';
import { CompletionCorrectionForm } from './CompletionCorrectionForm';
import { MaintenanceCorrectionForm } from './MaintenanceCorrectionForm';
import { ReadingCorrectionForm } from './ReadingCorrectionForm';

function renderForm({ entry, context }: EntryProps): ReactElement {
  switch (entry.entityType) {
    case 'reading':
      return <ReadingCorrectionForm entry={entry} context={context} />;
    case 'taskCompletion':
      return <CompletionCorrectionForm entry={entry} context={context} />;
    case 'maintenanceEvent':
      return <MaintenanceCorrectionForm entry={entry} context={context} />;
    case 'delivery':
      return <DeliveryCorrectionForm entry={entry} context={context} />;
  }
}

export function CorrectionScreen({
  route,
}: StackScreenProps<'Correction'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryLoader entryKey={route.params} title={t('corrections.title')}>
      {renderForm}
    </EntryLoader>
  );
}
