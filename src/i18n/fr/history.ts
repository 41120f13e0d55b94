export const historyFr = {
  openInspection: 'Inspection',
  openExport: 'Exporter',
  days: {
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    future: 'À venir : {{date}}',
  },
  filters: {
    range: 'Période',
    allDates: 'Toutes les dates',
    startDate: 'Du',
    endDate: 'Au',
    appliance: 'Appareil',
    allAppliances: 'Tous les appareils',
    archived: 'Archivé',
    type: 'Type',
    allTypes: 'Tous les types',
  },
  presets: {
    today: 'Aujourd’hui',
    last7Days: '7 jours',
    last30Days: '30 jours',
    currentMonth: 'Ce mois-ci',
    previousMonth: 'Mois dernier',
    last12Months: '12 mois',
  },
  empty: {
    title: 'Le registre est vide',
    message:
      'Les relevés, les tâches, les entretiens et les livraisons s’afficheront ici.',
  },
  noMatch: {
    title: 'Aucune inscription',
    message: 'Rien ne correspond à ces filtres.',
    action: 'Effacer les filtres',
  },
  entry: {
    original: 'Inscription d’origine',
    limits: 'Limites en vigueur',
    source: 'Source',
    sources: { manual: 'Saisie au clavier', photo: 'Lecture de la photo' },
    supplier: 'Fournisseur',
    notReceived: 'Pas encore',
    clockAhead: 'En avance de {{duration}}',
    clockBehind: 'En retard de {{duration}}',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
    notFound: {
      title: 'Inscription introuvable',
      message: 'Elle a été supprimée ou n’est pas encore sur ce téléphone.',
    },
  },
};
