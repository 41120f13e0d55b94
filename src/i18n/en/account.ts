import type { accountFr } from '../fr/account';

export const accountEn: typeof accountFr = {
  offlineTitle: 'Offline',
  profile: {
    title: 'Profile',
    edit: 'Edit the profile of {{name}}',
    nameHint: 'If you change it, your past records show both names.',
    email: 'Sign-in e-mail',
    offline: 'You need the Internet to change your name.',
    saved: 'Profile saved',
  },
  restaurant: {
    title: 'Restaurant',
    settingsLabel: 'Details',
    settingsDetail: 'Name, permit and time zone',
    timezone: 'Time zone',
    timezoneHint:
      'Times in the logbook and reminders follow this zone, wherever the phone is.',
    timezoneDetail: '{{region}}\nCurrent time: {{time}}',
    timezones: {
      eastern: {
        name: 'Eastern Time',
        region: 'Montréal, Québec City and nearly all of the province.',
      },
      atlantic: {
        name: 'Magdalen Islands and Listuguj',
        region: 'Atlantic Time.',
      },
      lowerNorthShore: {
        name: 'Lower North Shore',
        region: 'The clocks never change.',
      },
    },
    saved: 'Restaurant saved',
  },
  deletion: {
    deletedTitle: 'What goes',
    keptTitle: 'What stays',
    offline: 'You need the Internet for this deletion.',
    unsynced_one: '{{count}} record is not synced. It will be lost for good.',
    unsynced_other:
      '{{count}} records are not synced. They will be lost for good.',
    irreversible: 'This cannot be undone.',
    confirm: 'Delete for good',
  },
  deleteAccount: {
    title: 'Delete my account',
    deleted: {
      email: 'Your e-mail address, {{email}}',
      access: 'Your access to Frimas, on all your phones',
    },
    kept: 'Your synced records, with your name: they are part of the restaurant’s logbook.',
    question: 'Delete your account?',
    lastOwner: {
      title: 'You are the only owner',
      message:
        'Before you delete your account, hand the restaurant to someone else or delete it.',
      chooseOwner: 'Make someone an owner',
    },
    done: 'Account deleted',
  },
  deleteRestaurant: {
    title: 'Delete the restaurant',
    deleted: {
      records:
        'The whole logbook: readings, tasks, maintenance, deliveries and photos',
      menu: 'The public menu: printed QR codes will stop working',
      access: 'The whole team’s access',
    },
    kept: 'Your account and the team’s accounts, with no restaurant',
    export: {
      message: 'Keep a copy: an inspector may still ask for your records.',
      action: 'Export the logbook',
    },
    question: 'Delete the restaurant?',
    confirmationLabel: 'To confirm, type “{{name}}”',
    nameMismatch: 'This is not the restaurant’s name.',
    otherOwners: {
      title: 'This restaurant has other owners',
      message:
        'Only the last owner can delete it. To leave without deleting it, delete your account instead.',
      openTeam: 'See the team',
    },
    done: 'Restaurant deleted',
  },
};
