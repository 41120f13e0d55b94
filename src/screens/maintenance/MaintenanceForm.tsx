import {
  APPLIANCE_TYPE_LABELS,
  MAINTENANCE_KIND_LABELS,
} from '@frimas/domain/labels/recordLabels';
import type { Appliance } from '@frimas/domain/records/appliance';
import {
  maintenanceEventSchema,
  type MaintenanceKind,
} from '@frimas/domain/records/maintenanceEvent';
import { createRecordId } from '@frimas/domain/records/recordId';
import { getMaintenanceDateLimits } from '@frimas/domain/schedule/maintenanceDateLimits';
import { getRecordTimeMs } from '@frimas/domain/time/clockSkew';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { CardHeader } from '../../components/CardHeader';
import { createLimitedDateSchema } from '../../components/form/dateSchemas';
import { FormDateField, FormTextField } from '../../components/form/FormFields';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSaveAction } from '../../components/form/useSaveAction';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useNowMs } from '../../context/useNowMs';
import { useLocale } from '../../i18n/useLocale';
import { useSaveRecordsMutation } from '../../store/recordsApi';
import { APPLIANCE_ICONS } from '../appliances/applianceIcons';

interface MaintenanceFormProps {
  appliance: Appliance;
  kind: MaintenanceKind;
  timezone: string;
  authorId: string;
  /** Absent before the appliance's first event. */
  latestEventAtMs?: number;
}

export function MaintenanceForm({
  appliance,
  kind,
  timezone,
  authorId,
  latestEventAtMs,
}: MaintenanceFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clock } = useServices();
  const currentDate = getLocalDate(useNowMs(), timezone);
  const dateLimits = getMaintenanceDateLimits(kind, currentDate);
  const [saveRecords] = useSaveRecordsMutation();
  const runSave = useSaveAction();
  const { control, handleSubmit, formState } = useZodForm(
    z.object({
      date: createLimitedDateSchema(dateLimits ?? {}, locale),
      description: maintenanceEventSchema.shape.description,
    }),
    { date: kind === 'scheduled' ? undefined : currentDate, description: '' },
  );
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  const submitEvent = handleSubmit(({ date, description }) => {
    const createdAtMs = getRecordTimeMs(clock.getNowMs(), latestEventAtMs);
    const record = {
      id: createRecordId(),
      applianceId: appliance.id,
      kind,
      date: dateLimits ? date : getLocalDate(createdAtMs, timezone),
      description,
      doneBy: authorId,
      createdAt: new Date(createdAtMs).toISOString(),
    };
    return runSave({
      save: () => saveRecords([{ entityType: 'maintenanceEvent', record }]),
      successMessage: MAINTENANCE_KIND_LABELS[kind][locale],
      onSaved: closeScreen,
    });
  });

  return (
    <Screen
      title={t(`maintenance.forms.${kind}.title`)}
      backgroundColor="surface"
      footer={
        <Button
          label={t(`maintenance.forms.${kind}.submit`)}
          onPress={submitEvent}
        />
      }
    >
      <CardHeader
        icon={APPLIANCE_ICONS[appliance.type]}
        title={appliance.name}
        detail={APPLIANCE_TYPE_LABELS[appliance.type][locale]}
      />
      <Text color="textSecondary">
        {t(`maintenance.forms.${kind}.message`)}
      </Text>
      {dateLimits && (
        <FormDateField
          control={control}
          name="date"
          label={t('maintenance.date')}
          initialDate={currentDate}
          {...dateLimits}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t(`maintenance.forms.${kind}.description`)}
        placeholder={t(`maintenance.forms.${kind}.placeholder`)}
        isOptional
        multiline
      />
      {discardDialog}
    </Screen>
  );
}
