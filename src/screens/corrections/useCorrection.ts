import {
  buildCorrection,
  type CorrectedFields,
} from '@frimas/domain/corrections/buildCorrection';
import { isReasonRequired } from '@frimas/domain/corrections/isReasonRequired';
import { isAmendedRecord } from '@frimas/domain/corrections/resolveCorrections';
import {
  getEntryVersion,
  type HistoryEntry,
} from '@frimas/domain/history/historyEntry';
import { createRecordId } from '@frimas/domain/records/recordId';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import { selectUser } from '../../store/sessionSlice';
import { useAuthorId } from '../team/useAuthorId';

interface Correction {
  needsReason: (fields: CorrectedFields, nowMs: number) => boolean;
  /**
   * Saves `fields` as a correction. If that needs a reason and `amendmentReason` is absent,
   * it opens CorrectionReason instead, which saves them, and resolves to `deferred`.
   */
  submitCorrection: (
    fields: CorrectedFields,
    amendmentReason?: string,
  ) => Promise<'saved' | 'deferred'>;
}

export function useCorrection(entry: HistoryEntry): Correction {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const [saveRecords] = useSaveRecordsMutation();
  const authorId = useAuthorId();

  function needsReason(
    { isVoid = false }: CorrectedFields,
    nowMs: number,
  ): boolean {
    // An entry that has an amendment can no longer be deleted or shown as merely edited.
    return (
      isAmendedRecord(entry) ||
      authorId === null ||
      isReasonRequired(getEntryVersion(entry, entry.original), {
        authorId,
        role: user?.role ?? 'staff',
        isVoid,
        createdAt: new Date(nowMs).toISOString(),
      })
    );
  }

  async function submitCorrection(
    fields: CorrectedFields,
    amendmentReason?: string,
  ): Promise<'saved' | 'deferred'> {
    const nowMs = clock.getNowMs();
    const isReasonMissing =
      amendmentReason === undefined && needsReason(fields, nowMs);
    if (authorId === null || isReasonMissing) {
      const entryKey = { entityType: entry.entityType, id: entry.id };
      navigation.navigate('CorrectionReason', { entryKey, fields, authorId });
      return 'deferred';
    }
    const correction = buildCorrection(
      getEntryVersion(entry, entry.current),
      fields,
      {
        id: createRecordId(),
        authorId,
        createdAt: new Date(nowMs).toISOString(),
        amendmentReason: amendmentReason ?? null,
      },
    );
    await saveRecords([correction]).unwrap();
    const kind = amendmentReason === undefined ? 'edit' : 'amendment';
    showToast(t(`corrections.${fields.isVoid ? 'voided' : 'saved'}.${kind}`));
    return 'saved';
  }

  return { needsReason, submitCorrection };
}
