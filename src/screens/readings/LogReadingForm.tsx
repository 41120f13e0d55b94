import { formatTemperature } from '@frimas/domain/format/temperature';
import { isInRange } from '@frimas/domain/readings/safeRange';
import type { Appliance } from '@frimas/domain/records/appliance';
import { createRecordId } from '@frimas/domain/records/recordId';
import { getRecordTimeMs } from '@frimas/domain/time/clockSkew';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n/useLocale';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import { spacing } from '../../theme/layout';
import { PhotoReadButton } from '../photo/PhotoReadButton';
import { PhotoReadScreen } from '../photo/PhotoReadScreen';
import { useReadingPhoto } from '../photo/useReadingPhoto';
import { ReadingEntryView } from './ReadingEntryView';
import { SaveButtons } from './SaveButtons';
import { useReadingEntry, type ReadingValues } from './useReadingEntry';

interface LogReadingFormProps {
  appliance: Appliance;
  authorId: string;
  /** Absent before the appliance's first reading. */
  latestReadingAtMs?: number;
  /** Opens the next due reading. Absent when there is none. */
  onNext?: () => void;
}

export function LogReadingForm({
  appliance,
  authorId,
  latestReadingAtMs,
  onNext,
}: LogReadingFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clock } = useServices();
  const showToast = useToast();
  const [saveRecords] = useSaveRecordsMutation();
  const entry = useReadingEntry(appliance, saveReading);
  const photo = useReadingPhoto();
  const isDirty = entry.form.formState.isDirty || photo.mediaId !== null;
  const { discardDialog, closeScreen } = useDiscardGuard(
    isDirty && photo.step === null,
  );
  const afterSave = useRef(closeScreen);

  function submitReading(onSaved: () => void): void {
    afterSave.current = onSaved;
    entry.submitValue();
  }

  function showSavedToast(valueC: number): void {
    const texts = {
      name: appliance.name,
      value: formatTemperature(valueC, locale),
    };
    if (isInRange(valueC, appliance)) {
      showToast(t('readings.saved', texts));
    } else {
      showToast(t('readings.savedOutOfRange', texts), 'warning');
    }
  }

  async function saveReading(values: ReadingValues): Promise<void> {
    const nowMs = clock.getNowMs();
    const takenAtMs = getRecordTimeMs(nowMs, latestReadingAtMs);
    await saveRecords([
      {
        entityType: 'reading',
        record: {
          ...values,
          ...photo.getRecordFields(values.valueC),
          id: createRecordId(),
          applianceId: appliance.id,
          minC: appliance.minC,
          maxC: appliance.maxC,
          takenAt: new Date(takenAtMs).toISOString(),
          takenBy: authorId,
          createdAt: new Date(nowMs).toISOString(),
        },
      },
    ]).unwrap();
    showSavedToast(values.valueC);
    afterSave.current();
  }

  const saveProps = {
    entry,
    onSave: () => submitReading(closeScreen),
    onSaveAndNext: onNext && (() => submitReading(onNext)),
  };

  if (photo.step !== null) {
    return <PhotoReadScreen photo={photo} {...saveProps} />;
  }
  return (
    <>
      <Screen
        title={t('readings.title')}
        backgroundColor="surface"
        contentStyle={styles.content}
        footer={<SaveButtons {...saveProps} />}
      >
        <ReadingEntryView
          entry={entry}
          extraAction={<PhotoReadButton photo={photo} />}
        />
        {discardDialog}
      </Screen>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
});
