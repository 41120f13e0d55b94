import type { appliancesFr } from '../fr/appliances';

export const appliancesEn: typeof appliancesFr = {
  title: 'Appliances',
  add: 'Add an appliance',
  noReading: 'No reading yet',
  lastReading: 'Last reading {{time}}',
  nextMaintenance: 'Next maintenance on {{date}}',
  maintenanceOverdue: 'Maintenance overdue since {{date}}',
  outOfService: 'Out of service',
  archivedSection: 'Archived',
  notFound: {
    title: 'Appliance not found',
    message: 'Choose another one from the list of appliances.',
  },
  edit: {
    newTitle: 'New appliance',
    title: 'Edit appliance',
    name: 'Name',
    namePlaceholder: 'E.g. Walk-in',
    type: 'Type',
    minC: 'Minimum',
    maxC: 'Maximum',
    noLimit: 'None',
    readingInterval: 'Time between readings',
    hours: 'hours',
    maintenanceInterval: 'Maintenance interval',
    days: 'days',
    hasUsageHours: 'Hours of use',
    usageHoursDetail: 'For an appliance that is used only part of the day.',
    usageStart: 'From',
    usageEnd: 'To',
    saveAndAdd: 'Save and add another',
    saved: 'Appliance saved: {{name}}',
    reversedRange: 'The maximum can’t be below the minimum.',
    lenientLimits:
      'These limits are less strict than the one in the Regulation respecting food: {{range}}.',
  },
  archive: {
    action: 'Archive appliance',
    title: 'Archive “{{name}}”?',
    message:
      'No more readings will be due. Its history is kept, and you can restore it.',
    confirm: 'Archive',
    archived: 'Appliance archived: {{name}}',
    restore: 'Restore appliance',
    restored: 'Appliance restored: {{name}}',
  },
};
