import type { Allergen } from '@frimas/domain/records/dish';

export interface DemoSupplier {
  name: string;
  lotPrefix: string;
  temperatureC: number | null;
  /** Oldest first. */
  deliveryDayAges: number[];
  /** The delivered quantity of each product. */
  products: Record<string, string>;
  refusal?: { ageDays: number; temperatureC: number; note: string };
}

export interface DemoDish {
  name: string;
  description: string;
  nameEn: string;
  descriptionEn: string;
  allergens: Allergen[];
  /** Each is a product of one supplier. */
  productNames: string[];
  visible?: boolean;
}

export const DEMO_SUPPLIERS: DemoSupplier[] = [
  {
    name: 'Laiterie du Rang-Croche',
    lotPrefix: 'L',
    temperatureC: 2.8,
    deliveryDayAges: [30, 23, 16, 9, 2],
    products: {
      'Fromage en grains': '10 kg',
      Beurre: '5 kg',
      Crème: '8 L',
      Œufs: '15 douzaines',
    },
  },
  {
    name: 'Boucherie des Deux-Clochers',
    lotPrefix: 'B',
    temperatureC: 1.9,
    deliveryDayAges: [25, 18, 11, 4],
    products: {
      'Cuisses de canard': '12 kg',
      'Porc haché': '8 kg',
      'Lard salé': '2 kg',
    },
  },
  {
    name: 'Marée de l’Anse-Brumeuse',
    lotPrefix: 'M',
    temperatureC: 0.8,
    deliveryDayAges: [29, 22, 15, 8, 7, 1],
    products: {
      Saumon: '6 kg',
      'Crevettes nordiques': '4 kg',
      Moules: '10 kg',
    },
    refusal: {
      ageDays: 8,
      temperatureC: 8.5,
      note: 'Glace fondue à l’arrivée. Commande remplacée demain.',
    },
  },
  {
    name: 'Potager de la Côte-Givrée',
    lotPrefix: 'P',
    temperatureC: null,
    deliveryDayAges: [27, 17, 6],
    products: {
      'Pommes de terre': '50 kg',
      Betteraves: '10 kg',
      Oignons: '20 kg',
      'Pois jaunes': '5 kg',
    },
  },
  {
    name: 'Épicerie du Quai-Nord',
    lotPrefix: 'E',
    temperatureC: null,
    deliveryDayAges: [30, 10],
    products: {
      'Farine de blé': '20 kg',
      'Sirop d’érable': '8 L',
      'Noix de Grenoble': '2 kg',
      'Moutarde de Dijon': '2 kg',
      'Graines de sésame': '1 kg',
      Cidre: '12 L',
      Arachides: '2 kg',
    },
  },
];

export const DEMO_DISHES: DemoDish[] = [
  {
    name: 'Soupe aux pois',
    description: 'Mijotée au lard salé.',
    nameEn: 'Pea soup',
    descriptionEn: 'Simmered with salt pork.',
    allergens: [],
    productNames: ['Pois jaunes', 'Lard salé', 'Oignons'],
  },
  {
    name: 'Salade de betteraves',
    description: 'Noix caramélisées, vinaigrette à l’érable.',
    nameEn: 'Beet salad',
    descriptionEn: 'Candied walnuts, maple dressing.',
    allergens: ['treeNuts', 'mustard'],
    productNames: [
      'Betteraves',
      'Noix de Grenoble',
      'Sirop d’érable',
      'Moutarde de Dijon',
    ],
  },
  {
    name: 'Tartare de saumon',
    description: 'Mayonnaise maison et sésame grillé.',
    nameEn: 'Salmon tartare',
    descriptionEn: 'House mayonnaise and toasted sesame.',
    allergens: ['sesame', 'eggs', 'fish', 'mustard'],
    productNames: ['Saumon', 'Œufs', 'Moutarde de Dijon', 'Graines de sésame'],
  },
  {
    name: 'Poutine au canard confit',
    description: 'Frites maison, fromage en grains et sauce brune.',
    nameEn: 'Duck confit poutine',
    descriptionEn: 'House fries, cheese curds and gravy.',
    allergens: ['milk', 'wheat', 'gluten'],
    productNames: [
      'Pommes de terre',
      'Fromage en grains',
      'Cuisses de canard',
      'Farine de blé',
    ],
  },
  {
    name: 'Chaudrée gaspésienne',
    description: 'Moules, crevettes nordiques et saumon, crème au cidre.',
    nameEn: 'Gaspé chowder',
    descriptionEn: 'Mussels, northern shrimp and salmon in cider cream.',
    allergens: ['milk', 'fish', 'crustaceans', 'molluscs', 'sulphites'],
    productNames: ['Moules', 'Crevettes nordiques', 'Saumon', 'Crème', 'Cidre'],
  },
  {
    name: 'Tourtière',
    description: 'Servie pendant le temps des Fêtes.',
    nameEn: 'Meat pie',
    descriptionEn: 'Served during the holidays.',
    allergens: ['milk', 'wheat', 'gluten'],
    productNames: ['Porc haché', 'Oignons', 'Farine de blé', 'Beurre'],
    visible: false,
  },
  {
    name: 'Pouding chômeur',
    description: 'Sirop d’érable et croquant aux arachides.',
    nameEn: 'Maple pudding cake',
    descriptionEn: 'Maple syrup and peanut brittle.',
    allergens: ['peanuts', 'milk', 'eggs', 'wheat', 'gluten'],
    productNames: [
      'Sirop d’érable',
      'Farine de blé',
      'Crème',
      'Œufs',
      'Arachides',
    ],
  },
];
