import { formatSafeRange } from '@frimas/domain/format/temperature';
import {
  APPLIANCE_DEFAULTS,
  exceedsRegulatoryLimits,
} from '@frimas/domain/readings/applianceDefaults';
import { parseTemperature } from '@frimas/domain/readings/parseTemperature';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FieldRow } from '../../components/FieldRow';
import { FormTemperatureField } from '../../components/form/FormFields';
import { useLocale } from '../../i18n/useLocale';
import type { ApplianceFieldsProps } from './applianceFormSchema';

const LIMIT_NAMES = ['minC', 'maxC'] as const;

export function LimitFields({
  form: { control },
}: ApplianceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [type, minText, maxText] = useWatch({
    control,
    name: ['type', 'minC', 'maxC'],
  });
  const limits = {
    type,
    minC: parseTemperature(minText).valueC,
    maxC: parseTemperature(maxText).valueC,
  };

  return (
    <>
      <FieldRow>
        {LIMIT_NAMES.map(name => (
          <FormTemperatureField
            key={name}
            control={control}
            name={name}
            label={t(`appliances.edit.${name}`)}
            placeholder={t('appliances.edit.noLimit')}
          />
        ))}
      </FieldRow>
      {exceedsRegulatoryLimits(limits) && (
        <Banner
          tone="warning"
          message={t('appliances.edit.lenientLimits', {
            range: formatSafeRange(APPLIANCE_DEFAULTS[type], locale),
          })}
        />
      )}
    </>
  );
}
