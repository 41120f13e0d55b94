import type { DishResult } from '@frimas/domain/traceability/searchRecall';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useHideDishesMutation } from '../../store/recallApi';
import { useAsyncAction } from '../../store/useAsyncAction';

interface HideDishesSheetProps {
  results: DishResult[];
  onClose: () => void;
}

function getDetailKey({
  reason,
  uses,
}: DishResult): 'match' | 'formerMatch' | 'possible' {
  if (reason !== 'match') {
    return 'possible';
  }
  return uses.some(({ endedAt }) => endedAt === null) ? 'match' : 'formerMatch';
}

/** Every dish starts selected, including those only possibly affected. */
export function HideDishesSheet({
  results,
  onClose,
}: HideDishesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hideDishes] = useHideDishesMutation();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedIds = results
    .map(({ dish }) => dish.id)
    .filter(id => !excludedIds.includes(id));

  const hideAction = useAsyncAction(async () => {
    await hideDishes(selectedIds).unwrap();
    onClose();
  });

  function toggleDish(dishId: string): void {
    setExcludedIds(ids =>
      ids.includes(dishId) ? ids.filter(id => id !== dishId) : [...ids, dishId],
    );
  }

  return (
    <BottomSheet
      title={t('recall.hide.open')}
      onClose={onClose}
      footer={
        <>
          <FailureBanner failure={hideAction.failure} />
          <Button
            variant="danger"
            label={t('recall.hide.confirm', { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            isLoading={hideAction.isPending}
            onPress={hideAction.run}
          />
        </>
      }
    >
      <Text variant="detail" color="textSecondary">
        {t('recall.hide.explanation')}
      </Text>
      {results.map(result => (
        <OptionRow
          key={result.dish.id}
          role="checkbox"
          label={result.dish.name}
          detail={t(`recall.hide.${getDetailKey(result)}`)}
          isSelected={selectedIds.includes(result.dish.id)}
          onPress={() => toggleDish(result.dish.id)}
        />
      ))}
    </BottomSheet>
  );
}
