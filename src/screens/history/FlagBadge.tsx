import type { HistoryFlag } from '@frimas/domain/history/historyEntry';
import { HISTORY_FLAG_LABELS } from '@frimas/domain/history/historyLabels';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';

const FLAG_BADGES: Record<HistoryFlag, { icon: IconName; tone: Tone }> = {
  outOfRange: { icon: 'warning', tone: 'danger' },
  edited: { icon: 'pencil', tone: 'neutral' },
  amended: { icon: 'create', tone: 'primary' },
  voided: { icon: 'ban', tone: 'neutral' },
  clockSkew: { icon: 'time', tone: 'warning' },
};

export function FlagBadge({ flag }: { flag: HistoryFlag }): ReactElement {
  const locale = useLocale();
  return (
    <Badge {...FLAG_BADGES[flag]} label={HISTORY_FLAG_LABELS[flag][locale]} />
  );
}
