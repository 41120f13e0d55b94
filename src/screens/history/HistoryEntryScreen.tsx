import { getEntryVersion } from '@frimas/domain/history/historyEntry';
import { ENTRY_TYPE_LABELS } from '@frimas/domain/history/historyLabels';
import { isOwnerOnly } from '@frimas/domain/sync/checkPermission';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n/useLocale';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';
import { CorrectionButtons } from '../corrections/CorrectionButtons';
import { EntryDetails } from './EntryDetails';
import { EntryLoader } from './EntryLoader';

export function HistoryEntryScreen({
  route,
}: StackScreenProps<'HistoryEntry'>): ReactElement {
  const locale = useLocale();
  const isOwner = useAppSelector(selectIsOwner);
  const title = ENTRY_TYPE_LABELS[route.params.entityType][locale];

  return (
    <EntryLoader entryKey={route.params} title={title}>
      {({ entry, context }) => {
        const canCorrect =
          isOwner || !isOwnerOnly(getEntryVersion(entry, entry.original));
        return (
          <Screen
            title={title}
            footer={canCorrect && <CorrectionButtons entry={entry} />}
          >
            <EntryDetails entry={entry} context={context} />
          </Screen>
        );
      }}
    </EntryLoader>
  );
}
