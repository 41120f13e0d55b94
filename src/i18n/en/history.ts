import type { historyFr } from '../fr/history';

export const historyEn: typeof historyFr = {
  openInspection: 'Inspection',
  openExport: 'Export',
  days: {
    today: 'Today',
    yesterday: 'Yesterday',
    future: 'Upcoming: {{date}}',
  },
  filters: {
    range: 'Dates',
    allDates: 'All dates',
    startDate: 'From',
    endDate: 'To',
    appliance: 'Appliance',
    allAppliances: 'All appliances',
    archived: 'Archived',
    type: 'Type',
    allTypes: 'All types',
  },
  presets: {
    today: 'Today',
    last7Days: '7 days',
    last30Days: '30 days',
    currentMonth: 'This month',
    previousMonth: 'Last month',
    last12Months: '12 months',
  },
  empty: {
    title: 'The logbook is empty',
    message: 'Readings, tasks, maintenance and deliveries will appear here.',
  },
  noMatch: {
    title: 'No records',
    message: 'Nothing matches these filters.',
    action: 'Clear the filters',
  },
  entry: {
    original: 'Original record',
    limits: 'Limits at the time',
    source: 'Source',
    sources: { manual: 'Typed in', photo: 'Read from the photo' },
    supplier: 'Supplier',
    notReceived: 'Not yet',
    clockAhead: '{{duration}} ahead',
    clockBehind: '{{duration}} behind',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
    notFound: {
      title: 'Record not found',
      message: 'It was deleted, or has not reached this phone yet.',
    },
  },
};
