import type { commonFr } from '../fr/common';

export const commonEn: typeof commonFr = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clearField: 'Clear: {{label}}',
  close: 'Close',
  confirm: 'Confirm',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading…',
  optionalField: '{{label}} (optional)',
  retry: 'Try again',
  save: 'Save',
  saveFailed: 'Saving failed. What you entered is still here: try again.',
  select: 'Choose',
  toggleSign: 'Change sign: {{label}}',
  loadFailed: {
    title: 'Can’t show this',
    message: 'The data couldn’t be read on this phone.',
  },
  discardChanges: {
    title: 'Leave without saving?',
    message: 'What you entered will be lost.',
    confirm: 'Leave without saving',
    cancel: 'Keep editing',
  },
  tabs: {
    today: 'Today',
    appliances: 'Appliances',
    menu: 'Menu',
    history: 'History',
    settings: 'Settings',
  },
  syncState: {
    pending: 'Pending',
    synced: 'Synced',
    failed: 'Failed',
  },
};
