import { joinLabels } from '@frimas/domain/format/joinLabels';
import type { Change, EntityType } from '@frimas/domain/records/entities';
import type { ReactElement } from 'react';
import { CardHeader } from '../../components/CardHeader';
import type { IconName } from '../../components/Icon';
import { useLocale } from '../../i18n/useLocale';
import { useGetRecordNamesQuery } from '../../store/recordNamesApi';
import type { Tone } from '../../theme/colors';
import { formatChangeTitle, formatChangeType } from './describeChange';
import { useInstantFormatter } from './useInstantFormatter';

const ENTITY_ICONS: Record<EntityType, IconName> = {
  restaurant: 'storefront-outline',
  member: 'person-outline',
  appliance: 'thermometer-outline',
  cleaningTask: 'sparkles-outline',
  dish: 'restaurant-outline',
  menuPublication: 'qr-code-outline',
  reading: 'thermometer-outline',
  taskCompletion: 'checkmark-done-outline',
  maintenanceEvent: 'construct-outline',
  delivery: 'cube-outline',
  lotAssignment: 'pricetag-outline',
};

interface ChangeHeaderProps {
  change: Change;
  tone: Tone;
  queuedAt?: string;
}

export function ChangeHeader({
  change,
  tone,
  queuedAt,
}: ChangeHeaderProps): ReactElement {
  const locale = useLocale();
  const formatInstant = useInstantFormatter();
  const { data: namesById = {} } = useGetRecordNamesQuery();
  return (
    <CardHeader
      icon={ENTITY_ICONS[change.entityType]}
      tone={tone}
      title={formatChangeTitle(change, namesById, locale)}
      detail={joinLabels(
        formatChangeType(change, locale),
        queuedAt && formatInstant(queuedAt),
      )}
    />
  );
}
