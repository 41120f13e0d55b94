import { compareNames } from '@frimas/domain/format/compareNames';
import type { HistoryFilter } from '@frimas/domain/history/historyFilter';
import {
  ENTRY_TYPE_LABELS,
  HISTORY_FLAG_LABELS,
} from '@frimas/domain/history/historyLabels';
import type { Appliance } from '@frimas/domain/records/appliance';
import { CORRECTABLE_TYPES } from '@frimas/domain/records/entities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { APPLIANCE_ICONS } from '../appliances/applianceIcons';
import { DateRangeFilter } from './DateRangeFilter';
import { ENTRY_TYPE_ICONS } from './entryIcons';
import { OptionFilter } from './OptionFilter';
import type { EntryContext } from './useEntryContext';

interface FilterBarProps {
  filter: HistoryFilter;
  context: EntryContext;
  onChange: (filter: HistoryFilter) => void;
}

function compareAppliances(first: Appliance, second: Appliance): number {
  return (
    Number(first.archived) - Number(second.archived) ||
    compareNames(first.name, second.name)
  );
}

export function FilterBar({
  filter,
  context,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { appliances, currentDate, locale } = context;

  return (
    <View style={styles.bar}>
      <ChipRow isScrollable>
        <DateRangeFilter
          range={filter.range}
          currentDate={currentDate}
          onChange={range => onChange({ ...filter, range })}
        />
        <OptionFilter
          title={t('history.filters.appliance')}
          allLabel={t('history.filters.allAppliances')}
          options={[...appliances].sort(compareAppliances).map(appliance => ({
            value: appliance.id,
            label: appliance.name,
            detail: appliance.archived
              ? t('history.filters.archived')
              : undefined,
            icon: APPLIANCE_ICONS[appliance.type],
          }))}
          value={filter.applianceId}
          onChange={applianceId => onChange({ ...filter, applianceId })}
        />
        <OptionFilter
          title={t('history.filters.type')}
          allLabel={t('history.filters.allTypes')}
          options={CORRECTABLE_TYPES.map(type => ({
            value: type,
            label: ENTRY_TYPE_LABELS[type][locale],
            icon: ENTRY_TYPE_ICONS[type],
          }))}
          value={filter.entityType}
          onChange={entityType => onChange({ ...filter, entityType })}
        />
        <Chip
          role="checkbox"
          label={HISTORY_FLAG_LABELS.outOfRange[locale]}
          isSelected={filter.isOutOfRangeOnly}
          onPress={() =>
            onChange({ ...filter, isOutOfRangeOnly: !filter.isOutOfRangeOnly })
          }
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
