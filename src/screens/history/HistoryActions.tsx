import type { DateRange } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwner } from '../../store/sessionSlice';
import { sizes, spacing } from '../../theme/layout';

/** `range`, the date filter, becomes the export's initial range. */
export function HistoryActions({
  range,
}: {
  range: DateRange | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="clipboard-outline"
          label={t('history.openInspection')}
          onPress={() => navigation.navigate('Inspection')}
        />
        {isOwner && (
          <Button
            isCompact
            variant="neutral"
            icon="share-outline"
            label={t('history.openExport')}
            onPress={() => navigation.navigate('Export', { range })}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
