import type { RecordInput } from '@frimas/domain/records/entities';
import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import type { CorrectiveAction } from '@frimas/domain/records/reading';

export interface OutOfRangeValues {
  valueC: number;
  correctiveAction: CorrectiveAction;
  correctiveActionText: string;
}

export interface DemoAppliance {
  fields: Omit<RecordInput<'appliance'>, 'id' | 'createdAt' | 'updatedAt'>;
  typicalC: number;
  /** The time of day of the routine reading. */
  readingTime: string;
  /** Ends the history, so that the appliance has the same status on Today at any hour. */
  lastReading?: { ageMinutes: number; values?: OutOfRangeValues };
  /** Each replaces a routine reading and is followed by an in-range recheck. */
  incidents?: { ageDays: number; values: OutOfRangeValues }[];
  /** A correction without `amendmentReason` must fall in the edit window. */
  corrections?: {
    ageDays: number;
    delayMinutes: number;
    valueC: number;
    amendmentReason?: string;
  }[];
  maintenance?: {
    ageDays: number;
    kind: MaintenanceKind;
    description: string;
    daysAhead?: number;
  }[];
  skippedDayAges?: number[];
}

const FRIDGE = {
  type: 'fridge',
  minC: null,
  maxC: 4,
  readingEveryHours: 24,
} as const;
const FREEZER = {
  type: 'freezer',
  minC: null,
  maxC: -18,
  readingEveryHours: 24,
} as const;
const DAY_MINUTES = 24 * 60;

export const DEMO_APPLIANCES: DemoAppliance[] = [
  {
    fields: { ...FRIDGE, name: 'Chambre froide', maintenanceEveryDays: 90 },
    typicalC: 2.6,
    readingTime: '08:31',
    lastReading: { ageMinutes: DAY_MINUTES + 2 },
    incidents: [
      {
        ageDays: 4,
        values: {
          valueC: 6.8,
          correctiveAction: 'doorClosed',
          correctiveActionText: 'Porte restée ouverte pendant la livraison.',
        },
      },
    ],
    corrections: [
      {
        ageDays: 7,
        delayMinutes: 190,
        valueC: 3.7,
        amendmentReason: 'Valeur du frigo de ligne inscrite par erreur.',
      },
    ],
    maintenance: [
      {
        ageDays: 22,
        kind: 'done',
        description: 'Condenseur nettoyé et joint de porte remplacé.',
      },
    ],
  },
  {
    fields: { ...FRIDGE, name: 'Frigo de ligne', maintenanceEveryDays: 30 },
    typicalC: 3.1,
    readingTime: '08:32',
    lastReading: { ageMinutes: DAY_MINUTES + 80 },
    incidents: [
      {
        ageDays: 9,
        values: {
          valueC: 5.2,
          correctiveAction: 'thermostatAdjusted',
          correctiveActionText: 'Thermostat baissé d’un cran.',
        },
      },
    ],
    maintenance: [
      { ageDays: 28, kind: 'done', description: 'Filtre et drain nettoyés.' },
    ],
  },
  {
    fields: {
      ...FREEZER,
      name: 'Congélateur coffre',
      maintenanceEveryDays: 180,
    },
    typicalC: -20.4,
    readingTime: '08:33',
    lastReading: { ageMinutes: DAY_MINUTES + 1 },
    incidents: [
      {
        ageDays: 24,
        values: {
          valueC: -15.5,
          correctiveAction: 'doorClosed',
          correctiveActionText:
            'Une boîte bloquait le couvercle. Aliments encore bien gelés.',
        },
      },
    ],
    maintenance: [
      {
        ageDays: 6,
        kind: 'scheduled',
        description: 'Dégivrage complet.',
        daysAhead: 20,
      },
    ],
  },
  {
    fields: {
      ...FREEZER,
      name: 'Congélateur à desserts',
      maintenanceEveryDays: 180,
    },
    typicalC: -19.6,
    readingTime: '08:34',
    lastReading: { ageMinutes: 44 },
    maintenance: [
      {
        ageDays: 19,
        kind: 'outOfService',
        description:
          'Ventilateur bruyant. Aliments déplacés dans le congélateur coffre.',
      },
      {
        ageDays: 16,
        kind: 'done',
        description: 'Moteur du ventilateur remplacé par le frigoriste.',
      },
      { ageDays: 16, kind: 'inService', description: 'Température stable.' },
    ],
    skippedDayAges: [18, 17, 16],
  },
  {
    fields: { ...FRIDGE, name: 'Frigo à poissons' },
    typicalC: 1.2,
    readingTime: '08:35',
    lastReading: { ageMinutes: 43 },
    corrections: [{ ageDays: 2, delayMinutes: 1, valueC: 2.2 }],
  },
  {
    fields: { ...FRIDGE, name: 'Frigo du bar' },
    typicalC: 3,
    readingTime: '08:36',
    lastReading: {
      ageMinutes: 12,
      values: {
        valueC: 5.9,
        correctiveAction: 'doorClosed',
        correctiveActionText: 'Porte mal fermée après le remplissage.',
      },
    },
    skippedDayAges: [21],
  },
  {
    fields: {
      name: 'Table chaude du midi',
      type: 'hot-holding',
      minC: 60,
      maxC: null,
      readingEveryHours: 4,
      usageHours: { opensAt: '11:00', closesAt: '14:30' },
    },
    typicalC: 67,
    readingTime: '11:15',
    incidents: [
      {
        ageDays: 14,
        values: {
          valueC: 54.5,
          correctiveAction: 'reheated',
          correctiveActionText: 'Soupe aux pois réchauffée à 76 °C.',
        },
      },
    ],
  },
  {
    fields: {
      name: 'Four combiné',
      type: 'cooking',
      minC: 74,
      maxC: null,
      readingEveryHours: 24,
      maintenanceEveryDays: 365,
    },
    typicalC: 79,
    readingTime: '11:16',
    lastReading: { ageMinutes: 41 },
  },
];
