import type { applianceDetailFr } from '../fr/applianceDetail';

export const applianceDetailEn: typeof applianceDetailFr = {
  title: 'Appliance',
  archived: 'This appliance is archived. Its history is kept.',
  chart: {
    period: 'Chart period',
    dayCount: '{{dayCount}} days',
    empty: 'No readings in this period.',
    hint: 'Touch the chart to see a reading.',
    minimum: 'Lowest',
    maximum: 'Highest',
    summary:
      'Temperature chart. Readings: {{readingCount}}. Lowest: {{minimum}}. Highest: {{maximum}}. Out of range: {{outOfRangeCount}}.',
  },
};
