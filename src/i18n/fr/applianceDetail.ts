export const applianceDetailFr = {
  title: 'Appareil',
  archived: 'Cet appareil est archivé. Son historique est conservé.',
  chart: {
    period: 'Période du graphique',
    dayCount: '{{dayCount}} jours',
    empty: 'Aucun relevé pour cette période.',
    hint: 'Touchez le graphique pour lire un relevé.',
    minimum: 'Plus basse',
    maximum: 'Plus haute',
    summary:
      'Graphique des températures. Relevés : {{readingCount}}. Plus basse : {{minimum}}. Plus haute : {{maximum}}. Hors limites : {{outOfRangeCount}}.',
  },
};
