export const syncFr = {
  title: 'Synchronisation',
  syncNow: 'Synchroniser maintenant',
  signInAgain: 'Se reconnecter',
  lastSynced: 'Dernière : {{dateTime}}',
  summary: {
    synced: 'Tout est synchronisé',
    nothingPending: 'Aucune inscription en attente',
    pending_one: '{{count}} inscription en attente',
    pending_other: '{{count}} inscriptions en attente',
    failed_one: '{{count}} inscription refusée',
    failed_other: '{{count}} inscriptions refusées',
  },
  statusBar: {
    offline: 'Hors ligne',
    syncFailed: 'Synchronisation interrompue',
    withPending: '{{status}} · {{pendingCount}} à envoyer',
    sessionExpired: 'Session expirée. Reconnectez-vous pour synchroniser.',
    superseded_one: '{{count}} modification a été remplacée',
    superseded_other: '{{count}} modifications ont été remplacées',
  },
  clockSkew: {
    title: 'L’heure de ce téléphone est inexacte',
    message:
      'Elle s’écarte de {{minutes}} min de l’heure réelle. Vos inscriptions sont conservées et signalées dans l’historique. Activez l’heure automatique dans les réglages du téléphone.',
  },
  sections: {
    failed: 'Refusées',
    superseded: 'Remplacées',
    pending: 'En attente',
  },
  supersededMessage:
    'Une modification plus récente, faite ailleurs, a remplacé la vôtre. Vérifiez-la et refaites la vôtre au besoin.',
  dismiss: 'Compris',
  explanation:
    'Frimas fonctionne sans réseau : vos inscriptions sont gardées sur ce téléphone, puis envoyées dès que la connexion revient.',
  unlisted_one: 'Et {{count}} autre inscription',
  unlisted_other: 'Et {{count}} autres inscriptions',
  discard: {
    action: 'Abandonner',
    title: 'Abandonner cette inscription?',
    confirm: 'Abandonner l’inscription',
    message:
      'Elle ne sera jamais inscrite au registre. S’il s’agit d’une modification, la version précédente sera rétablie.',
  },
  correction: '{{type}} (correction)',
  deletion: '{{type}} (annulation)',
  menuPublished: 'Menu publié',
  menuUnpublished: 'Menu retiré',
  entityTypes: {
    restaurant: 'Réglages du restaurant',
    member: 'Membre de l’équipe',
    appliance: 'Appareil',
    cleaningTask: 'Tâche de nettoyage',
    dish: 'Plat',
    menuPublication: 'Menu public',
    reading: 'Relevé',
    taskCompletion: 'Tâche effectuée',
    maintenanceEvent: 'Entretien',
    delivery: 'Livraison',
    lotAssignment: 'Changement de lot',
  },
  initialPull: {
    title: 'Téléchargement du registre',
    message: 'Ensuite, Frimas fonctionnera même sans réseau.',
    interrupted: 'Téléchargement interrompu',
  },
};
