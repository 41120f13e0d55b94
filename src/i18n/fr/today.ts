export const todayFr = {
  title: 'Aujourd’hui',
  empty: {
    title: 'Ajoutez un appareil pour commencer le registre.',
    ownerMessage:
      'Réfrigérateur, congélateur ou table chaude : Frimas vous dira quand en relever la température.',
    staffMessage:
      'Demandez à l’exploitant d’ajouter les appareils de la cuisine.',
  },
  progress_one: '{{count}} sur {{totalCount}} fait',
  progress_other: '{{count}} sur {{totalCount}} faits',
  allDone: 'Tout est à jour',
  nothingExpected: 'Rien de prévu',
  closed: 'Restaurant fermé',
  closedUntil: 'Restaurant fermé. Réouverture {{time}}.',
  status: {
    overdue: 'En retard',
    due: 'À faire',
    upcoming: 'À venir',
    done: 'Fait',
  },
  reading: {
    first: 'Premier relevé',
    dueAt: 'Prévu {{time}}',
    takenAt: 'Relevé {{time}}',
    nextAt: 'Prochain {{time}}',
    neverDue: 'Aucune heure d’utilisation prévue',
  },
  alert: {
    summary: 'Hors limites {{time}}',
    recheckAt: 'À revérifier {{time}}',
    recheckNow: 'À revérifier maintenant',
    ownerNotInformed:
      'L’exploitant ne le sait pas encore : avisez-le directement.',
    teamNotInformed: 'Votre équipe ne voit pas encore cette alerte.',
  },
  time: {
    today: 'à {{time}}',
    yesterday: 'hier à {{time}}',
    tomorrow: 'demain à {{time}}',
    otherDate: 'le {{date}} à {{time}}',
  },
};
