import type { settingsFr } from '../fr/settings';

export const settingsEn: typeof settingsFr = {
  roles: { owner: 'Owner', staff: 'Staff' },
  team: 'Team',
  application: 'App',
  language: 'Language',
  version: 'Frimas, version {{version}}',
  invite: {
    title: 'Invite code',
    detail: 'Your staff enter it when they first sign in.',
    share: 'Share the code',
    message:
      'Join the {{restaurantName}} team in the Frimas app with the invite code {{inviteCode}}',
  },
};
