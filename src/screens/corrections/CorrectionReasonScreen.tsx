import type { CorrectedFields } from '@frimas/domain/corrections/buildCorrection';
import { formatTemperature } from '@frimas/domain/format/temperature';
import { getEntryVersion } from '@frimas/domain/history/historyEntry';
import { HISTORY_LABELS } from '@frimas/domain/history/historyLabels';
import { MAX_NOTE_LENGTH } from '@frimas/domain/limits';
import { longTextSchema } from '@frimas/domain/records/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useStackNavigation } from '../../navigation/stack';
import { useAsyncAction } from '../../store/useAsyncAction';
import { spacing } from '../../theme/layout';
import { EntryHeading } from '../history/EntryHeading';
import { EntryLoader } from '../history/EntryLoader';
import type { EntryProps } from '../history/EntryProps';
import { ResultText } from '../history/ResultText';
import { useCorrection } from './useCorrection';

const formSchema = z.object({ reason: longTextSchema.min(1) });

const SUGGESTED_REASONS = {
  amendment: ['typo', 'omission'],
  void: ['mistake', 'duplicate'],
} as const;

interface ReasonFormProps extends EntryProps {
  fields: CorrectedFields;
}

function CorrectionSummary({
  entry,
  context,
  fields,
}: ReasonFormProps): ReactElement {
  const { valueC, isVoid } = fields;
  const hasNewValue =
    entry.entityType === 'reading' &&
    valueC !== undefined &&
    valueC !== entry.current.valueC;
  return (
    <Card>
      <EntryHeading entry={entry} context={context} />
      <View style={styles.values}>
        <ResultText
          version={getEntryVersion(entry, entry.current)}
          variant="title"
          isReplaced={isVoid || hasNewValue}
        />
        {hasNewValue && (
          <>
            <Icon name="arrow-forward" size={20} color="accent" />
            <Text variant="title">
              {formatTemperature(valueC, context.locale)}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

function ReasonForm({ entry, context, fields }: ReasonFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { submitCorrection } = useCorrection(entry);
  const { control, formState, handleSubmit, setValue } = useZodForm(
    formSchema,
    { reason: '' },
  );
  const { discardDialog, allowExit } = useDiscardGuard(formState.isDirty);
  const kind = fields.isVoid ? 'void' : 'amendment';

  const saveAction = useAsyncAction(
    handleSubmit(async ({ reason }) => {
      await submitCorrection(fields, reason);
      allowExit();
      navigation.popTo('HistoryEntry', {
        entityType: entry.entityType,
        id: entry.id,
      });
    }),
  );

  return (
    <Screen
      title={t(`corrections.reason.${kind}.title`)}
      footer={
        <>
          <FailureBanner failure={saveAction.failure} />
          <Button
            variant={fields.isVoid ? 'danger' : 'primary'}
            label={t(`corrections.reason.${kind}.confirm`)}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <CorrectionSummary entry={entry} context={context} fields={fields} />
      <Text variant="detail" color="textSecondary">
        {t(`corrections.reason.${kind}.message`)}
      </Text>
      <FormTextField
        control={control}
        name="reason"
        label={HISTORY_LABELS.reason[context.locale]}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {!formState.isDirty && (
        <ChipRow>
          {SUGGESTED_REASONS[kind].map(key => {
            const reason = t(`corrections.reason.suggestions.${key}`);
            return (
              <Chip
                key={key}
                role="button"
                label={reason}
                onPress={() =>
                  setValue('reason', reason, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            );
          })}
        </ChipRow>
      )}
      {discardDialog}
    </Screen>
  );
}

/** Saves `route.params.fields` as an amendment. The form that supplied them stays mounted underneath, with its input. */
export function CorrectionReasonScreen({
  route,
}: StackScreenProps<'CorrectionReason'>): ReactElement {
  const { t } = useTranslation();
  const { entryKey, fields } = route.params;
  return (
    <EntryLoader entryKey={entryKey} title={t('corrections.title')}>
      {entryProps => <ReasonForm {...entryProps} fields={fields} />}
    </EntryLoader>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
