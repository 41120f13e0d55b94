export const settingsFr = {
  roles: { owner: 'Exploitant', staff: 'Personnel' },
  team: 'Équipe',
  application: 'Application',
  language: 'Langue',
  version: 'Frimas, version {{version}}',
  invite: {
    title: 'Code d’invitation',
    detail: 'Votre personnel l’entre à sa première connexion.',
    share: 'Partager le code',
    message:
      'Joignez l’équipe de {{restaurantName}} dans l’application Frimas avec le code d’invitation {{inviteCode}}',
  },
};
