import type { Locale } from '@frimas/domain/locale';

/** No label may call a dish safe or free of an allergen. */
const frenchLabels = {
  title: 'Menu et allergènes',
  otherLanguage: 'English',
  noticeTitle: 'Signalez toute allergie à votre serveur.',
  crossContactNotice:
    'Nos plats sont préparés dans la même cuisine\u00a0: un contact croisé avec tout allergène est possible.',
  filterTitle: 'Cochez vos allergènes',
  filterHelp:
    'Les plats qui les déclarent sont marqués en rouge. Vos choix ne sont envoyés à personne.',
  filterWarning:
    'Un plat non marqué peut quand même en contenir. Vérifiez auprès du personnel.',
  dishesTitle: 'Plats',
  noDishes: 'Aucun plat n’est affiché pour le moment.',
  match: 'Contient un de vos allergènes',
  allergensTitle: 'Allergènes',
  noAllergen: 'Aucun allergène déclaré',
  ingredientsTitle: 'Ingrédients et provenance',
  lotOrOrigin: 'Lot ou origine\u00a0:',
  receivedOn: 'Reçu le',
  updatedAt: 'Dernière mise à jour\u00a0:',
  unavailableTitle: 'Menu non disponible',
  unavailableHelp: 'Demandez le menu et la liste des allergènes au personnel.',
  scanInstruction: 'Balayez le code avec votre téléphone.',
};

export const MENU_LABELS: Record<Locale, typeof frenchLabels> = {
  fr: frenchLabels,
  en: {
    title: 'Menu and allergens',
    otherLanguage: 'Français',
    noticeTitle: 'Tell your server about any allergy.',
    crossContactNotice:
      'Our dishes are prepared in the same kitchen: cross-contact with any allergen is possible.',
    filterTitle: 'Tick your allergens',
    filterHelp:
      'Dishes that declare them are marked in red. Your choices are not sent to anyone.',
    filterWarning:
      'An unmarked dish may still contain them. Check with the staff.',
    dishesTitle: 'Dishes',
    noDishes: 'No dishes are listed at the moment.',
    match: 'Contains one of your allergens',
    allergensTitle: 'Allergens',
    noAllergen: 'No allergen declared',
    ingredientsTitle: 'Ingredients and origin',
    lotOrOrigin: 'Lot or origin:',
    receivedOn: 'Received',
    updatedAt: 'Last updated:',
    unavailableTitle: 'Menu unavailable',
    unavailableHelp: 'Ask the staff for the menu and its allergens.',
    scanInstruction: 'Scan the code with your phone.',
  },
};
