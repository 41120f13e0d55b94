import type { ApplianceType } from '@frimas/domain/records/appliance';
import type { IconName } from '../../components/Icon';

export const APPLIANCE_ICONS: Record<ApplianceType, IconName> = {
  fridge: 'thermometer-outline',
  freezer: 'snow-outline',
  'hot-holding': 'sunny-outline',
  cooking: 'flame-outline',
  other: 'cube-outline',
};
