import type { recallFr } from '../fr/recall';

export const recallEn: typeof recallFr = {
  title: 'Food recall',
  search: 'Lot, product or supplier',
  intro: {
    title: 'What does the recall notice name?',
    message:
      'Type a lot, a product or a supplier to see the affected deliveries and dishes, former lots included.',
  },
  noMatch: {
    title: 'No exact match for “{{query}}”',
    message:
      'You may still have received this product. Search for its name and its supplier too, then check your invoices and the labels in the kitchen.',
  },
  older: {
    message: 'Many results: only the most recent are shown.',
    action: 'Include older results',
  },
  scope:
    'The search does not read invoice photos. Always check the labels in the kitchen.',
  stale: {
    title: 'Results may be incomplete',
    neverSynced: 'This phone has not finished its first sync.',
    message: 'What the team logged since the last sync ({{time}}) is missing.',
  },
  sections: {
    dishes: 'Affected dishes',
    deliveries: 'Affected deliveries',
    possibleDishes: 'Possibly affected dishes',
    possibleDeliveries: 'Possibly affected deliveries',
    unverifiedDeliveries: 'Deliveries with no lot number',
  },
  reasons: {
    similar: 'Similar to your search',
    sameProduct: 'Same product, with another lot or none',
    corrected: 'Typed this way, then corrected',
    missingLot: 'Lot number missing: check the invoice',
  },
  noLot: 'no lot typed',
  photoOnly: 'Photo of the invoice only',
  use: {
    current: 'In use since {{startDate}}',
    period: 'Used from {{startDate}} to {{endDate}}',
    singleDay: 'Used on {{startDate}}',
    showAll: 'Show all {{count}} lots',
  },
  dishStatus: {
    visible: 'On the menu',
    hidePending: 'Diners still see it',
    hidden: 'Hidden',
    archived: 'Archived',
  },
  hide: {
    open: 'Hide dishes',
    explanation:
      'The ticked dishes leave the public menu. Tell the kitchen and the dining room too. You can show them again from the Menu tab.',
    match: 'Affected',
    formerMatch: 'Affected through a former lot',
    possible: 'Possibly affected',
    confirm_one: 'Hide {{count}} dish',
    confirm_other: 'Hide {{count}} dishes',
    pendingTitle_one: 'Diners still see {{count}} dish',
    pendingTitle_other: 'Diners still see {{count}} dishes',
    pendingMessage:
      'The public menu changes only once this phone syncs. Tell the dining room now.',
  },
};
