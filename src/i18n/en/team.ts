import type { teamFr } from '../fr/team';

export const teamEn: typeof teamFr = {
  title: 'Team',
  settingsLabel: 'Members',
  settingsDetail: 'Invites, roles and removals',
  offline:
    'You need the Internet to change a role, remove a member or change the code.',
  accountMembers: 'With an account',
  nameOnlyMembers: 'On the shared tablet',
  currentUser: '{{name}} (you)',
  invite: {
    title: 'Invite code',
    detail: 'Your staff enter it when they first sign in.',
    share: 'Share the code',
    message:
      'Join the {{restaurantName}} team in the Frimas app with the invite code {{inviteCode}}',
  },
  rotation: {
    action: 'Change the code',
    title: 'Change the invite code?',
    message:
      'The current code will stop working. Team members keep their access.',
    confirm: 'Create a new code',
    done: 'New code created',
  },
  member: {
    title: 'Member',
    nameOnly: 'Name on the tablet, no account',
    lastSync: 'Last sync: {{time}}',
    neverSynced: 'never',
    unknownSync: 'unknown for now',
    lastOwner:
      'You are the only owner. Make someone else an owner before you change your role.',
    removed: 'This person is no longer on the team',
  },
  roleChange: {
    owner: {
      action: 'Make an owner',
      title: 'Make {{name}} an owner?',
      message:
        'An owner manages the appliances, the menu and the team, exports the logbook and can remove you. Do not give this role to a shared tablet.',
      done: '{{name}} is now an owner',
    },
    staff: {
      action: 'Remove the owner role',
      title: 'Remove the owner role from {{name}}?',
      message:
        'Staff fill in the logbook, but cannot export it or change the appliances, the tasks, the menu or the team.',
      done: '{{name}} is now staff',
    },
  },
  removal: {
    action: 'Remove from the team',
    title: 'Remove {{name}}?',
    message:
      'Their access ends at once and the invite code changes. Their records stay in the logbook, under their name.',
    nameOnlyMessage:
      'The tablet will no longer offer this name. Their records stay in the logbook.',
    unsent:
      'Anything logged since then will stay on their phone, out of the logbook. If needed, first ask them to open Frimas while online.',
    confirm: 'Remove',
    done: '{{name}} is no longer on the team',
  },
  newName: {
    action: 'Add a name',
    title: 'New name',
    label: 'First and last name',
    hint: 'It will appear in the logbook.',
    duplicate:
      'This name is already in the list. For another person, add a last name or an initial.',
  },
  author: {
    title: 'Who is logging?',
    addOwnName: 'Add my name',
    change: 'Logging as {{name}}. Change person',
    emptyTitle: 'No names yet',
    emptyMessage: 'Add yours just once. You need no account.',
  },
  sharedDevice: {
    title: 'Shared tablet',
    switchDetail: 'Ask who is logging on every round',
    settingsDetail: 'One tablet for the whole kitchen',
    introduction:
      'Each person taps their name at the start of a round, and the logbook shows who did what.',
    steps: {
      account: {
        title: '1. Create an account for the tablet',
        detail:
          'On the tablet, sign in with an e-mail address kept for the kitchen.',
      },
      join: {
        title: '2. Join the team',
        detail: 'Enter the name “Tablet” and the invite code {{inviteCode}}.',
      },
      enable: {
        title: '3. Turn sharing on',
        detail: 'In its settings, turn on “Shared tablet”.',
      },
    },
    warning:
      'Do not sign in on it with your owner account: anyone could change the menu or delete the restaurant.',
    manageNames: 'Manage the names',
  },
};
