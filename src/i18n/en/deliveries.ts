import type { deliveriesFr } from '../fr/deliveries';

export const deliveriesEn: typeof deliveriesFr = {
  log: 'Log a delivery',
  title: 'Delivery',
  saved: 'Delivery logged: {{supplier}}',
  supplier: 'Supplier',
  invoice: 'Photo of the invoice',
  invoiceHint: 'The supplier and the photo are enough.',
  contentRequired: 'Take a photo of the invoice or add a product.',
  status: 'On arrival',
  date: 'Delivery date',
  temperature: 'Temperature on arrival',
  lines: {
    title: 'Products',
    hint: 'A lot typed here is found in seconds during a food recall.',
    add: 'Add a product',
    remove: 'Remove product {{number}}',
    product: 'Product {{number}}',
    lotOrOrigin: 'Lot or origin',
    quantity: 'Quantity',
  },
  withdrawn: {
    title_one: '{{count}} lot to correct on the menu',
    title_other: '{{count}} lots to correct on the menu',
    voided:
      '“{{dishName}}” still shows {{lot}} ({{product}}), but that delivery was voided.',
    refused:
      '“{{dishName}}” still shows {{lot}} ({{product}}), but that delivery was refused.',
    corrected:
      '“{{dishName}}” still shows {{lot}} ({{product}}), but its delivery no longer lists that lot.',
    action: 'Edit the dish',
  },
  offer: {
    title: 'Lots to update',
    source: '{{supplier}}, {{date}}',
    summary_one: '{{count}} dish · {{supplier}}',
    summary_other: '{{count}} dishes · {{supplier}}',
    nextCount_one: '{{count}} more delivery after this one',
    nextCount_other: '{{count}} more deliveries after this one',
    explanation:
      'Apply these lots when the kitchen starts using them. The previous ones stay in the logbook.',
    previousLot: 'Replaces {{lot}}',
    noPreviousLot: 'No lot until now',
    supplierChange: 'The supplier changes: check the allergens on the label.',
    apply_one: 'Apply to {{count}} dish',
    apply_other: 'Apply to {{count}} dishes',
    dismiss: 'Dismiss',
    applied_one: '{{count}} dish updated',
    applied_other: '{{count}} dishes updated',
    outdated: 'Nothing was applied: the dishes or deliveries just changed.',
    connectionRequired:
      'Nothing was applied. A connection is needed to start from the latest version of the dishes.',
  },
};
