import type { Restaurant } from '@frimas/domain/records/restaurant';
import { listUpcomingClosures } from '@frimas/domain/schedule/closedDates';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNowMs } from '../../context/useNowMs';
import { useGetRestaurantQuery } from '../../store/recordsApi';
import { ClosureRow } from './ClosureRow';
import { ClosureSheet } from './ClosureSheet';

export function ClosedDatesScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const query = useGetRestaurantQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderClosures({ closedDates, timezone }: Restaurant): ReactElement {
    const currentDate = getLocalDate(nowMs, timezone);
    const closures = listUpcomingClosures(closedDates, currentDate);
    return (
      <>
        {closures.length === 0 ? (
          <EmptyState
            icon="calendar-outline"
            title={t('hours.closures.empty')}
            message={t('hours.closures.message')}
          />
        ) : (
          <>
            <RowGroup>
              {closures.map(closure => (
                <ClosureRow
                  key={closure.startDate}
                  closure={closure}
                  currentDate={currentDate}
                />
              ))}
            </RowGroup>
            <Text variant="detail" color="textSecondary">
              {t('hours.closures.message')}
            </Text>
          </>
        )}
        {isSheetOpen && (
          <ClosureSheet
            closedDates={closedDates}
            currentDate={currentDate}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('hours.closures.title')}
      footer={
        <Button
          label={t('hours.closures.add')}
          icon="add"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <QueryContent query={query}>
        {restaurant =>
          restaurant ? renderClosures(restaurant) : <LoadingState />
        }
      </QueryContent>
    </Screen>
  );
}
