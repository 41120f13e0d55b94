export const inspectionFr = {
  title: 'Vue d’inspection',
  otherLanguage: 'English',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  visibleDays: 'Jours affichés',
  labelledValue: '{{label}} : {{value}}',
  lastSync: 'Synchronisé le {{time}}',
  notSynced: 'Non synchronisé',
  staleWarning:
    'Ce qui a été inscrit depuis sur d’autres téléphones ou tablettes ne figure pas ici.',
  showOutOfRange_one: 'Voir le relevé hors limites',
  showOutOfRange_other: 'Voir les {{count}} relevés hors limites',
  emptyGrid: 'Aucun appareil ni aucune tâche au registre pour ce mois.',
  noKnownOutOfRange:
    'Aucun relevé hors limites sur ce téléphone, mais certains jours ne sont pas synchronisés.',
  noMaintenance: 'Aucun entretien inscrit pour ce mois.',
};
