export const recallFr = {
  title: 'Rappel d’aliments',
  search: 'Lot, produit ou fournisseur',
  intro: {
    title: 'Que vise l’avis de rappel?',
    message:
      'Tapez un lot, un produit ou un fournisseur pour voir les livraisons et les plats touchés, anciens lots compris.',
  },
  noMatch: {
    title: 'Aucune correspondance exacte pour « {{query}} »',
    message:
      'Vous pouvez tout de même avoir reçu ce produit. Cherchez aussi son nom et son fournisseur, puis vérifiez vos factures et les étiquettes en cuisine.',
  },
  older: {
    message: 'Beaucoup de résultats : seuls les plus récents sont affichés.',
    action: 'Inclure des résultats plus anciens',
  },
  scope:
    'La recherche ne lit pas les photos de factures. Vérifiez toujours les étiquettes en cuisine.',
  stale: {
    title: 'Résultats peut-être incomplets',
    neverSynced: 'Ce téléphone n’a pas terminé sa première synchronisation.',
    message:
      'Il manque ce que l’équipe a inscrit depuis la dernière synchronisation ({{time}}).',
  },
  sections: {
    dishes: 'Plats touchés',
    deliveries: 'Livraisons touchées',
    possibleDishes: 'Plats possiblement touchés',
    possibleDeliveries: 'Livraisons possiblement touchées',
    unverifiedDeliveries: 'Livraisons sans numéro de lot',
  },
  reasons: {
    similar: 'Ressemble à votre recherche',
    sameProduct: 'Même produit, avec un autre lot ou sans lot',
    corrected: 'Saisi ainsi, puis corrigé',
    missingLot: 'Numéro de lot manquant : vérifiez la facture',
  },
  noLot: 'lot non saisi',
  photoOnly: 'Photo de la facture seulement',
  use: {
    current: 'Utilisé depuis le {{startDate}}',
    period: 'Utilisé du {{startDate}} au {{endDate}}',
    singleDay: 'Utilisé le {{startDate}}',
    showAll: 'Voir les {{count}} lots',
  },
  dishStatus: {
    visible: 'Au menu',
    hidePending: 'Encore visible des clients',
    hidden: 'Masqué',
    archived: 'Archivé',
  },
  hide: {
    open: 'Masquer des plats',
    explanation:
      'Les plats cochés quittent le menu public. Avisez aussi la cuisine et la salle. Vous pourrez les réafficher dans l’onglet Menu.',
    match: 'Touché',
    formerMatch: 'Touché par un ancien lot',
    possible: 'Possiblement touché',
    confirm_one: 'Masquer {{count}} plat',
    confirm_other: 'Masquer {{count}} plats',
    pendingTitle_one: 'Les clients voient encore {{count}} plat',
    pendingTitle_other: 'Les clients voient encore {{count}} plats',
    pendingMessage:
      'Le menu public ne changera qu’à la synchronisation. Avisez la salle dès maintenant.',
  },
};
