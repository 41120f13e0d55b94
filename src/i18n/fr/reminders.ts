export const remindersFr = {
  title: 'Rappels',
  status: {
    on: 'Activés',
    muted: 'En sourdine sur ce téléphone',
    notAllowed: 'Notifications non autorisées',
  },
  notification: {
    groupTitle: '{{itemCount}} choses à faire',
    line: '{{action}} : {{names}}',
    moreNames_one: '{{names}} et {{count}} autre',
    moreNames_other: '{{names}} et {{count}} autres',
    due: {
      reading: 'Température à relever',
      task: 'Nettoyage à faire',
      maintenance: 'Entretien à faire',
    },
    followUp: {
      reading: 'Température toujours à relever',
      task: 'Nettoyage toujours à faire',
      maintenance: 'Entretien toujours à faire',
    },
    recheck: 'Température hors limites à revérifier',
    notice: 'Entretien prévu le {{date}}',
  },
  permission: {
    title: 'Ne manquez aucun relevé',
    message:
      'Frimas peut vous avertir à l’heure d’un relevé ou d’une tâche, même sans réseau.',
    action: 'Activer les rappels',
  },
  denied: {
    title: 'Notifications désactivées',
    message: 'Ce téléphone ne recevra aucun rappel.',
    action: 'Ouvrir les réglages du téléphone',
  },
  muted: {
    message: 'Les rappels sont en sourdine sur ce téléphone.',
    action: 'Réactiver les rappels',
  },
  exactAlarm: {
    title: 'Les rappels peuvent être en retard',
    message:
      'Sans l’accès « Alarmes et rappels », Android peut les retarder jusqu’à une heure.',
    action: 'Autoriser l’accès',
  },
  device: {
    title: 'Ce téléphone',
    mute: 'Mettre en sourdine',
    muteDetail: 'Pour vos congés. L’équipe garde ses rappels.',
  },
  times: {
    title: 'Heures des rappels',
    readings:
      'Pour toute l’équipe. Les relevés suivent la fréquence de chaque appareil.',
    task: 'Tâches de nettoyage',
    taskHint: 'Si la tâche n’est pas déjà faite.',
    beforeClosing: 'Une heure avant la fermeture',
    maintenance: 'Entretien',
    maintenanceHint:
      'Trois jours avant, puis le jour même. Si le restaurant est fermé, le rappel attend l’ouverture.',
  },
  email: {
    title: 'Courriels aux exploitants',
    alert: 'Relevé hors limites',
    alertDetail: 'Dès qu’une autre personne en inscrit un.',
    overdue: 'Éléments en retard',
    overdueDetail: 'Au plus une fois par jour.',
  },
  saveFailed: 'Ce réglage n’a pas été enregistré. Réessayez.',
};
