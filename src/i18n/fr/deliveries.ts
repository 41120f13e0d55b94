export const deliveriesFr = {
  log: 'Inscrire une livraison',
  title: 'Livraison',
  saved: 'Livraison inscrite : {{supplier}}',
  supplier: 'Fournisseur',
  invoice: 'Photo de la facture',
  invoiceHint: 'Le fournisseur et la photo suffisent.',
  contentRequired: 'Prenez la facture en photo ou ajoutez un produit.',
  status: 'Réception',
  date: 'Date de livraison',
  temperature: 'Température à la réception',
  lines: {
    title: 'Produits',
    hint: 'Un lot saisi ici se retrouve en quelques secondes lors d’un rappel d’aliments.',
    add: 'Ajouter un produit',
    remove: 'Retirer le produit {{number}}',
    product: 'Produit {{number}}',
    lotOrOrigin: 'Lot ou origine',
    quantity: 'Quantité',
  },
  withdrawn: {
    title_one: '{{count}} lot à corriger au menu',
    title_other: '{{count}} lots à corriger au menu',
    voided:
      '« {{dishName}} » indique encore {{lot}} ({{product}}), mais cette livraison a été annulée.',
    refused:
      '« {{dishName}} » indique encore {{lot}} ({{product}}), mais cette livraison a été refusée.',
    corrected:
      '« {{dishName}} » indique encore {{lot}} ({{product}}), mais ce lot ne figure plus dans sa livraison.',
    action: 'Modifier le plat',
  },
  offer: {
    title: 'Lots à mettre à jour',
    source: '{{supplier}}, {{date}}',
    summary_one: '{{count}} plat · {{supplier}}',
    summary_other: '{{count}} plats · {{supplier}}',
    nextCount_one: '{{count}} autre livraison ensuite',
    nextCount_other: '{{count}} autres livraisons ensuite',
    explanation:
      'Appliquez ces lots quand la cuisine commence à les utiliser. Les anciens restent au registre.',
    previousLot: 'Remplace {{lot}}',
    noPreviousLot: 'Aucun lot jusqu’ici',
    supplierChange:
      'Le fournisseur change : vérifiez les allergènes sur l’étiquette.',
    apply_one: 'Appliquer à {{count}} plat',
    apply_other: 'Appliquer à {{count}} plats',
    dismiss: 'Ignorer',
    applied_one: '{{count}} plat mis à jour',
    applied_other: '{{count}} plats mis à jour',
    outdated:
      'Rien n’a été appliqué : les plats ou les livraisons viennent de changer.',
    connectionRequired:
      'Rien n’a été appliqué. Il faut une connexion pour partir de la dernière version des plats.',
  },
};
