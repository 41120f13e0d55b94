import {
  exportRequestSchema,
  type ExportFormat,
  type ExportRequest,
} from '@frimas/domain/api/exports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { FieldError } from '../../components/FieldError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DateRangeFields } from '../history/DateRangeFields';
import { LANGUAGE_OPTIONS } from '../settings/LanguageSelector';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
] as const;

export interface ExportSettings extends ExportRequest {
  format: ExportFormat;
}

interface ExportFieldsProps {
  settings: ExportSettings;
  currentDate: string;
  onChange: (settings: ExportSettings) => void;
}

export function ExportFields({
  settings,
  currentDate,
  onChange,
}: ExportFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateRangeFields
        range={settings}
        currentDate={currentDate}
        onChange={range => onChange({ ...settings, ...range })}
      />
      {!exportRequestSchema.safeParse(settings).success && (
        <FieldError message={t('export.rangeTooLong')} />
      )}
      <Field label={t('export.language')}>
        <SegmentedControl
          label={t('export.language')}
          options={LANGUAGE_OPTIONS}
          value={settings.locale}
          onChange={locale => onChange({ ...settings, locale })}
        />
      </Field>
      <Field
        label={t('export.format')}
        hint={t(`export.formatHints.${settings.format}`)}
      >
        <SegmentedControl
          label={t('export.format')}
          options={FORMAT_OPTIONS}
          value={settings.format}
          onChange={format => onChange({ ...settings, format })}
        />
      </Field>
    </>
  );
}
