import type { authFr } from '../fr/auth';

export const authEn: typeof authFr = {
  signIn: {
    tagline: 'Your kitchen’s food-safety logbook',
    heading: 'Sign in or sign up',
    titleAfterExpiry: 'Sign in again',
    email: 'E-mail',
    emailPlaceholder: 'name@example.ca',
    emailHint: 'No password: you’ll get a code.',
    submit: 'Get a code',
    hasCode: 'I already have a code',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'It’s valid for 10 minutes and was sent to',
    label: '6-digit code',
    submit: 'Verify',
    spamHint: 'Nothing yet? Check your junk mail.',
    resend: 'Resend the code',
    resendCountdown: 'You can resend it in {{seconds}} s',
    resent: 'New code sent',
  },
  setup: {
    title: 'Your restaurant',
    create: 'Create a restaurant',
    join: 'Join a team',
    displayName: 'Your name',
    displayNameHint: 'It will appear on your readings.',
    restaurantName: 'Restaurant name',
    permitNumber: 'Permit number',
    permitNumberHint: 'It’s on your MAPAQ permit.',
    inviteCode: 'Invite code',
    inviteCodeHint: 'The owner finds it in Settings.',
    submitCreate: 'Create the restaurant',
    submitJoin: 'Join the team',
    account: 'Account: {{email}}',
  },
  switchAccount: {
    title: 'Erase unsynced records?',
    message_one:
      'This phone holds {{count}} unsynced record from another account or restaurant. If you continue, it will be lost for good.',
    message_other:
      'This phone holds {{count}} unsynced records from another account or restaurant. If you continue, they will be lost for good.',
    confirm: 'Erase and continue',
  },
  revoked: {
    title: 'You’re no longer part of this restaurant',
    message:
      'Your access was removed, or the restaurant was deleted. If that’s a mistake, ask the owner for a new invite code.',
    queued_one:
      '{{count}} unsynced record stays on this phone. It will be sent if you rejoin the team.',
    queued_other:
      '{{count}} unsynced records stay on this phone. They will be sent if you rejoin the team.',
    enterCode: 'Enter an invite code',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'The logbook will be removed from this phone. You’ll need Internet to sign in again.',
    unsynced_one:
      '{{count}} record isn’t synced. If you sign out, it will be lost for good.',
    unsynced_other:
      '{{count}} records aren’t synced. If you sign out, they will be lost for good.',
    confirmDiscard: 'Erase and sign out',
  },
};
