import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useEntryContext } from '../history/useEntryContext';
import { ExportForm } from './ExportForm';

export function ExportScreen({
  route,
}: StackScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const query = useEntryContext();

  return query.data ? (
    <ExportForm
      initialRange={route.params.range}
      currentDate={query.data.currentDate}
    />
  ) : (
    <Screen title={t('export.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
