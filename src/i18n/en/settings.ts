import type { settingsFr } from '../fr/settings';

export const settingsEn: typeof settingsFr = {
  roles: { owner: 'Owner', staff: 'Staff' },
  application: 'App',
  language: 'Language',
  version: 'Frimas, version {{version}}',
};
