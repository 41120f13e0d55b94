import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField, FormTimeField } from '../../components/form/FormFields';
import { SwitchRow } from '../../components/SwitchRow';
import type { ApplianceFieldsProps } from './applianceFormSchema';

export function ScheduleFields({
  form: { control },
}: ApplianceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: hasUsageHours } = useController({
    control,
    name: 'hasUsageHours',
  });

  return (
    <>
      <FormTextField
        control={control}
        name="readingEveryHours"
        label={t('appliances.edit.readingInterval')}
        unit={t('appliances.edit.hours')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="maintenanceEveryDays"
        label={t('appliances.edit.maintenanceInterval')}
        unit={t('appliances.edit.days')}
        inputMode="numeric"
        selectTextOnFocus
        isOptional
      />
      <SwitchRow
        label={t('appliances.edit.hasUsageHours')}
        detail={t('appliances.edit.usageHoursDetail')}
        value={hasUsageHours.value}
        onChange={hasUsageHours.onChange}
      />
      {hasUsageHours.value && (
        <FieldRow>
          <FormTimeField
            control={control}
            name="usageHours.opensAt"
            label={t('appliances.edit.usageStart')}
          />
          <FormTimeField
            control={control}
            name="usageHours.closesAt"
            label={t('appliances.edit.usageEnd')}
          />
        </FieldRow>
      )}
    </>
  );
}
