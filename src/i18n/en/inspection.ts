import type { inspectionFr } from '../fr/inspection';

export const inspectionEn: typeof inspectionFr = {
  title: 'Inspection view',
  otherLanguage: 'Français',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  visibleDays: 'Days shown',
  labelledValue: '{{label}}: {{value}}',
  lastSync: 'Synced on {{time}}',
  notSynced: 'Not synced',
  staleWarning:
    'Anything logged since then on other phones or tablets is not shown here.',
  showOutOfRange_one: 'See the out-of-range reading',
  showOutOfRange_other: 'See the {{count}} out-of-range readings',
  emptyGrid: 'The logbook has no appliance or task for this month.',
  noKnownOutOfRange:
    'This phone has no out-of-range reading, but some days are not synced.',
  noMaintenance: 'No maintenance is recorded for this month.',
};
