import type { DishResult } from '@frimas/domain/traceability/searchRecall';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ChipRow } from '../../components/ChipRow';
import { LotUseRow } from './LotUseRow';
import type { DishStatus } from './useDishStatusGetter';

const COLLAPSED_USE_COUNT = 2;

const STATUS_BADGES = {
  visible: { icon: 'eye-outline', tone: 'warning' },
  hidePending: { icon: 'cloud-upload-outline', tone: 'danger' },
  hidden: { icon: 'eye-off-outline', tone: 'neutral' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
} as const;

interface DishResultCardProps {
  result: DishResult;
  status: DishStatus;
}

export function DishResultCard({
  result: { dish, reason, uses },
  status,
}: DishResultCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [dish.id]);
  const shownUses = isExpanded ? uses : uses.slice(0, COLLAPSED_USE_COUNT);

  return (
    <Card>
      <CardHeader
        icon="restaurant-outline"
        tone={reason === 'match' ? 'danger' : 'warning'}
        title={dish.name}
        detail={reason === 'match' ? undefined : t(`recall.reasons.${reason}`)}
      />
      {shownUses.map((lotUse, index) => (
        <LotUseRow key={index} lotUse={lotUse} />
      ))}
      {shownUses.length < uses.length && (
        <Button
          isCompact
          variant="neutral"
          label={t('recall.use.showAll', { count: uses.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ChipRow>
        <Badge
          {...STATUS_BADGES[status]}
          label={t(`recall.dishStatus.${status}`)}
        />
      </ChipRow>
    </Card>
  );
}
