import type { ViewStatus } from '@frimas/domain/inspection/gridView';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/colors';
import type { DayPage } from './dayPages';

const DAY_WIDTH = 4;
const BAR_WIDTH = 3;
const BASELINE_Y = 18;
const UNDERLINE_Y = 21;
const STRIP_HEIGHT = 22;

/** Height repeats what colour says. */
const BAR_SERIES: {
  statuses: ViewStatus[];
  color: ColorName;
  height: number;
}[] = [
  { statuses: ['outOfRange'], color: 'danger', height: 18 },
  { statuses: ['inRange', 'done'], color: 'success', height: 9 },
  { statuses: ['noRecord', 'notSynced'], color: 'warning', height: 3 },
  {
    statuses: ['closed', 'outOfService', 'notDue', 'inactive', 'future'],
    color: 'border',
    height: 3,
  },
];

interface MonthStripProps {
  statuses: ViewStatus[];
  page: DayPage;
}

/** One bar per day of the month, with the visible days underlined. */
export function MonthStrip({ statuses, page }: MonthStripProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={statuses.length * DAY_WIDTH} height={STRIP_HEIGHT}>
        {BAR_SERIES.map(series => (
          <Path
            key={series.color}
            stroke={colors[series.color]}
            strokeWidth={BAR_WIDTH}
            d={statuses
              .map((status, index) => {
                const height = series.statuses.includes(status)
                  ? series.height
                  : 0;
                return `M${index * DAY_WIDTH + BAR_WIDTH / 2} ${BASELINE_Y}v${-height}`;
              })
              .join('')}
          />
        ))}
        <Path
          stroke={colors.controlOutline}
          strokeWidth={2}
          d={`M${page.startIndex * DAY_WIDTH} ${UNDERLINE_Y}h${(page.endIndex - page.startIndex) * DAY_WIDTH - 1}`}
        />
      </Svg>
    </View>
  );
}
