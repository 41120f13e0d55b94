import { APPLIANCE_TYPE_LABELS } from '@frimas/domain/labels/recordLabels';
import { APPLIANCE_DEFAULTS } from '@frimas/domain/readings/applianceDefaults';
import {
  APPLIANCE_TYPES,
  type ApplianceType,
} from '@frimas/domain/records/appliance';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/Field';
import { useLocale } from '../../i18n/useLocale';
import {
  formatTypeFields,
  type ApplianceFieldsProps,
} from './applianceFormSchema';

/** Selecting another type fills in its default limits and reading interval. */
export function TypeField({ form }: ApplianceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const selectedType = useWatch({ control: form.control, name: 'type' });

  function selectType(type: ApplianceType): void {
    if (type !== selectedType) {
      form.reset(
        {
          ...form.getValues(),
          type,
          ...formatTypeFields(APPLIANCE_DEFAULTS[type], locale),
        },
        { keepDefaultValues: true },
      );
    }
  }

  return (
    <Field label={t('appliances.edit.type')}>
      <ChipRow>
        {APPLIANCE_TYPES.map(type => (
          <Chip
            key={type}

            label={APPLIANCE_TYPE_LABELS[type][locale]}
            isSelected={type === selectedType}
            onPress={() => selectType(type)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
