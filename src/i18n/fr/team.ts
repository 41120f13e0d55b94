export const teamFr = {
  title: 'Équipe',
  settingsLabel: 'Membres',
  settingsDetail: 'Invitations, rôles et départs',
  offline:
    'Il faut Internet pour changer un rôle, retirer un membre ou changer le code.',
  accountMembers: 'Avec un compte',
  nameOnlyMembers: 'Sur la tablette partagée',
  currentUser: '{{name}} (vous)',
  invite: {
    title: 'Code d’invitation',
    detail: 'Votre personnel l’entre à sa première connexion.',
    share: 'Partager le code',
    message:
      'Joignez-vous à l’équipe de {{restaurantName}} dans l’application Frimas avec le code d’invitation {{inviteCode}}',
  },
  rotation: {
    action: 'Changer le code',
    title: 'Changer le code d’invitation?',
    message:
      'Le code actuel ne fonctionnera plus. Les membres de l’équipe gardent leur accès.',
    confirm: 'Créer un nouveau code',
    done: 'Nouveau code créé',
  },
  member: {
    title: 'Membre',
    nameOnly: 'Nom sur la tablette, sans compte',
    lastSync: 'Dernière synchronisation : {{time}}',
    neverSynced: 'jamais',
    unknownSync: 'inconnue pour le moment',
    lastOwner:
      'Vous êtes le seul exploitant. Nommez-en un autre avant de changer de rôle.',
    removed: 'Cette personne ne fait plus partie de l’équipe',
  },
  roleChange: {
    owner: {
      action: 'Nommer exploitant',
      title: 'Nommer {{name}} exploitant?',
      message:
        'Un exploitant gère les appareils, le menu et l’équipe, exporte le registre et peut vous retirer l’accès. Ne donnez pas ce rôle à une tablette partagée.',
      done: '{{name}} a le rôle Exploitant',
    },
    staff: {
      action: 'Retirer le rôle d’exploitant',
      title: 'Retirer le rôle d’exploitant à {{name}}?',
      message:
        'Le personnel remplit le registre, mais ne peut ni l’exporter ni modifier les appareils, les tâches, le menu ou l’équipe.',
      done: '{{name}} a le rôle Personnel',
    },
  },
  removal: {
    action: 'Retirer de l’équipe',
    title: 'Retirer {{name}}?',
    message:
      'Son accès prend fin tout de suite et le code d’invitation change. Ses inscriptions restent au registre, à son nom.',
    nameOnlyMessage:
      'Ce nom ne sera plus proposé sur la tablette. Ses inscriptions restent au registre.',
    unsent:
      'Ce qui a été saisi depuis restera sur son téléphone, hors du registre. Au besoin, demandez-lui d’abord d’ouvrir Frimas avec Internet.',
    confirm: 'Retirer',
    done: '{{name}} ne fait plus partie de l’équipe',
  },
  newName: {
    action: 'Ajouter un nom',
    title: 'Nouveau nom',
    label: 'Prénom et nom',
    hint: 'Il figurera au registre.',
    duplicate:
      'Ce nom est déjà dans la liste. Pour une autre personne, ajoutez un nom de famille ou une initiale.',
  },
  author: {
    title: 'Qui remplit le registre?',
    addOwnName: 'Ajouter mon nom',
    change: '{{name}}, changer de personne',
    emptyTitle: 'Aucun nom pour l’instant',
    emptyMessage: 'Ajoutez le vôtre une seule fois. Aucun compte n’est requis.',
  },
  sharedDevice: {
    title: 'Tablette partagée',
    switchDetail: 'Demander qui remplit le registre à chaque tournée',
    settingsDetail: 'Une tablette pour toute la cuisine',
    introduction:
      'Chaque personne touche son nom au début de sa tournée, et le registre indique qui a fait quoi.',
    steps: {
      account: {
        title: '1. Créez un compte pour la tablette',
        detail:
          'Sur la tablette, connectez-vous avec un courriel réservé à la cuisine.',
      },
      join: {
        title: '2. Ajoutez-la à l’équipe',
        detail:
          'Entrez le nom « Tablette » et le code d’invitation {{inviteCode}}.',
      },
      enable: {
        title: '3. Activez le partage',
        detail: 'Dans ses réglages, activez « Tablette partagée ».',
      },
    },
    warning:
      'N’y connectez pas votre compte d’exploitant : n’importe qui pourrait modifier le menu ou supprimer le restaurant.',
    manageNames: 'Gérer les noms',
  },
};
