export const maintenanceFr = {
  title: 'Entretien',
  todayTitle: 'Entretien : {{name}}',
  dueOn: 'Prévu le {{date}}',
  dueToday: 'Prévu aujourd’hui',
  next: 'Prochain entretien',
  overdue: 'Entretien en retard',
  nonePlanned: 'Aucun entretien prévu',
  interval_one: 'Chaque jour',
  interval_other: 'Tous les {{count}} jours',
  schedule: 'Planifier',
  logTitle: 'Journal d’entretien',
  emptyLog: 'Les entretiens et les mises hors service s’afficheront ici.',
  showAll: 'Afficher les {{eventCount}} inscriptions',
  date: 'Date',
  forms: {
    done: {
      title: 'Noter un entretien',
      message:
        'Nettoyage, inspection ou réparation : l’entretien s’ajoute au registre.',
      description: 'Travaux effectués',
      placeholder: 'Ex. : Condenseur nettoyé, joint remplacé',
      submit: 'Enregistrer',
    },
    scheduled: {
      title: 'Planifier un entretien',
      message: 'Un rappel est prévu trois jours avant, puis le jour même.',
      description: 'Travaux prévus',
      placeholder: 'Ex. : Visite du frigoriste',
      submit: 'Enregistrer',
    },
    outOfService: {
      title: 'Mettre hors service',
      message:
        'Aucun relevé ni entretien ne sera demandé jusqu’à la remise en service.',
      description: 'Raison',
      placeholder: 'Ex. : Compresseur en panne, aliments déplacés',
      submit: 'Confirmer la mise hors service',
    },
    inService: {
      title: 'Remettre en service',
      message: 'Les relevés et les entretiens seront de nouveau demandés.',
      description: 'Note',
      placeholder: 'Ex. : Compresseur remplacé',
      submit: 'Confirmer la remise en service',
    },
  },
};
