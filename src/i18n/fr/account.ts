export const accountFr = {
  offlineTitle: 'Hors ligne',
  profile: {
    title: 'Profil',
    edit: 'Modifier le profil de {{name}}',
    nameHint:
      'Si vous le changez, vos inscriptions passées montrent les deux noms.',
    email: 'Courriel de connexion',
    offline: 'Il faut Internet pour changer votre nom.',
    saved: 'Profil enregistré',
  },
  restaurant: {
    title: 'Restaurant',
    settingsLabel: 'Renseignements',
    settingsDetail: 'Nom, permis et fuseau horaire',
    timezone: 'Fuseau horaire',
    timezoneHint:
      'Les heures du registre et des rappels suivent ce fuseau, où que soit le téléphone.',
    timezoneDetail: '{{region}}\nHeure actuelle : {{time}}',
    timezones: {
      eastern: {
        name: 'Heure de l’Est',
        region: 'Montréal, Québec et presque toute la province.',
      },
      atlantic: {
        name: 'Îles-de-la-Madeleine et Listuguj',
        region: 'Heure de l’Atlantique.',
      },
      lowerNorthShore: {
        name: 'Basse-Côte-Nord',
        region: 'Sans changement d’heure.',
      },
    },
    saved: 'Restaurant enregistré',
  },
  deletion: {
    deletedTitle: 'Ce qui est effacé',
    keptTitle: 'Ce qui reste',
    offline: 'Il faut Internet pour faire cette suppression.',
    unsynced_one:
      '{{count}} inscription n’est pas synchronisée. Elle sera perdue pour de bon.',
    unsynced_other:
      '{{count}} inscriptions ne sont pas synchronisées. Elles seront perdues pour de bon.',
    irreversible: 'Cette action ne peut pas être annulée.',
    confirm: 'Supprimer pour de bon',
  },
  deleteAccount: {
    title: 'Supprimer mon compte',
    deleted: {
      email: 'Votre courriel, {{email}}',
      access: 'Votre accès à Frimas, sur tous vos téléphones',
    },
    kept: 'Vos inscriptions synchronisées, avec votre nom : elles font partie du registre du restaurant.',
    question: 'Supprimer votre compte?',
    lastOwner: {
      title: 'Vous êtes le seul exploitant',
      message:
        'Avant de supprimer votre compte, confiez le restaurant à une autre personne ou supprimez-le.',
      chooseOwner: 'Nommer un autre exploitant',
    },
    done: 'Compte supprimé',
  },
  deleteRestaurant: {
    title: 'Supprimer le restaurant',
    deleted: {
      records:
        'Tout le registre : relevés, tâches, entretiens, livraisons et photos',
      menu: 'Le menu public : les codes QR imprimés ne fonctionneront plus',
      access: 'L’accès de toute l’équipe',
    },
    kept: 'Votre compte et ceux de l’équipe, sans restaurant',
    export: {
      message:
        'Gardez une copie : un inspecteur peut encore demander vos registres.',
      action: 'Exporter le registre',
    },
    question: 'Supprimer le restaurant?',
    confirmationLabel: 'Pour confirmer, tapez « {{name}} »',
    nameMismatch: 'Ce n’est pas le nom du restaurant.',
    otherOwners: {
      title: 'Ce restaurant a d’autres exploitants',
      message:
        'Seul le dernier exploitant peut le supprimer. Pour partir sans le supprimer, supprimez plutôt votre compte.',
      openTeam: 'Voir l’équipe',
    },
    done: 'Restaurant supprimé',
  },
};
