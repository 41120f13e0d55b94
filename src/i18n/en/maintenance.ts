import type { maintenanceFr } from '../fr/maintenance';

export const maintenanceEn: typeof maintenanceFr = {
  title: 'Maintenance',
  todayTitle: 'Maintenance: {{name}}',
  dueOn: 'Due on {{date}}',
  dueToday: 'Due today',
  next: 'Next maintenance',
  overdue: 'Maintenance overdue',
  nonePlanned: 'No maintenance planned',
  interval_one: 'Every day',
  interval_other: 'Every {{count}} days',
  schedule: 'Schedule',
  logTitle: 'Maintenance log',
  emptyLog: 'Maintenance and out-of-service periods will appear here.',
  showAll: 'Show all {{eventCount}} entries',
  date: 'Date',
  forms: {
    done: {
      title: 'Log maintenance',
      message:
        'Cleaning, inspection or repair: the work goes into the logbook.',
      description: 'Work done',
      placeholder: 'E.g. Condenser cleaned, gasket replaced',
      submit: 'Save',
    },
    scheduled: {
      title: 'Schedule maintenance',
      message: 'A reminder comes three days before, and again on the day.',
      description: 'Work planned',
      placeholder: 'E.g. Refrigeration technician’s visit',
      submit: 'Save',
    },
    outOfService: {
      title: 'Take out of service',
      message:
        'No reading or maintenance will be due until it is back in service.',
      description: 'Reason',
      placeholder: 'E.g. Compressor failed, food moved',
      submit: 'Confirm out of service',
    },
    inService: {
      title: 'Put back in service',
      message: 'Readings and maintenance will be due again.',
      description: 'Note',
      placeholder: 'E.g. Compressor replaced',
      submit: 'Confirm back in service',
    },
  },
};
