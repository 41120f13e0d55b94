export const settingsFr = {
  roles: { owner: 'Exploitant', staff: 'Personnel' },
  application: 'Application',
  language: 'Langue',
  version: 'Frimas, version {{version}}',
};
