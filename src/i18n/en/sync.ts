import type { syncFr } from '../fr/sync';

export const syncEn: typeof syncFr = {
  title: 'Sync',
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
  lastSynced: 'Last synced: {{dateTime}}',
  summary: {
    synced: 'Everything is synced',
    nothingPending: 'No pending records',
    pending_one: '{{count}} record pending',
    pending_other: '{{count}} records pending',
    failed_one: '{{count}} record failed',
    failed_other: '{{count}} records failed',
  },
  statusBar: {
    offline: 'Offline',
    syncFailed: 'Sync interrupted',
    withPending: '{{status}} · {{pendingCount}} to send',
    sessionExpired: 'Session expired. Sign in again to sync.',
    superseded_one: '{{count}} edit was replaced',
    superseded_other: '{{count}} edits were replaced',
  },
  clockSkew: {
    title: 'This phone’s clock is wrong',
    message:
      'It’s off by {{minutes}} min. Your records are kept, and flagged in History. Turn on automatic time in the phone’s settings.',
  },
  sections: { failed: 'Failed', superseded: 'Replaced', pending: 'Pending' },
  supersededMessage:
    'A later edit, made elsewhere, replaced yours. Check it, and make yours again if needed.',
  dismiss: 'Got it',
  explanation:
    'Frimas works with no network: your records are kept on this phone, then sent as soon as the connection returns.',
  unlisted_one: 'And {{count}} more record',
  unlisted_other: 'And {{count}} more records',
  discard: {
    action: 'Discard',
    title: 'Discard this record?',
    confirm: 'Discard the record',
    message:
      'It will never be added to the logbook. If it’s an edit, the previous version comes back.',
  },
  correction: '{{type}} (correction)',
  deletion: '{{type}} (cancellation)',
  menuPublished: 'Menu published',
  menuUnpublished: 'Menu unpublished',
  entityTypes: {
    restaurant: 'Restaurant settings',
    member: 'Team member',
    appliance: 'Appliance',
    cleaningTask: 'Cleaning task',
    dish: 'Dish',
    menuPublication: 'Public menu',
    reading: 'Reading',
    taskCompletion: 'Task done',
    maintenanceEvent: 'Maintenance',
    delivery: 'Delivery',
    lotAssignment: 'Lot change',
  },
  initialPull: {
    title: 'Downloading the logbook',
    message: 'After this, Frimas works even with no network.',
    interrupted: 'Download interrupted',
  },
};
