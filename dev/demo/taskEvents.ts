import { randomUUID } from 'node:crypto';
import type { TaskFrequency } from '@frimas/domain/records/cleaningTask';
import {
  addMinutes,
  getCookOnShift,
  getPastInstant,
  getSetupInstant,
  getVariation,
  OPEN_DAY_AGES,
  type DemoContext,
  type DemoEvent,
} from './timeline';

interface DemoTask {
  name: string;
  area: string;
  frequency: TaskFrequency;
  completedDayAges: number[];
}

const CLEANING_TIME = '22:15';
const MAX_TIME_VARIATION_MINUTES = 20;

const DEMO_TASKS: DemoTask[] = [
  {
    name: 'Vérifier l’assainisseur',
    area: 'Plonge',
    frequency: 'daily',
    completedDayAges: OPEN_DAY_AGES,
  },
  {
    name: 'Assainir les comptoirs',
    area: 'Cuisine',
    frequency: 'daily',
    completedDayAges: OPEN_DAY_AGES.filter(ageDays => ageDays > 0),
  },
  {
    name: 'Nettoyer la trancheuse',
    area: 'Garde-manger',
    frequency: 'daily',
    completedDayAges: OPEN_DAY_AGES.filter(ageDays => ageDays > 1),
  },
  {
    name: 'Dégraisser les filtres de hotte',
    area: 'Cuisine',
    frequency: 'weekly',
    completedDayAges: [28, 21, 14, 7],
  },
  {
    name: 'Laver les tablettes',
    area: 'Réserve',
    frequency: 'weekly',
    completedDayAges: [28, 21, 14, 7, 0],
  },
  {
    name: 'Détartrer la machine à glace',
    area: 'Bar',
    frequency: 'monthly',
    completedDayAges: [20],
  },
];

function createCompletionEvent(
  context: DemoContext,
  taskId: string,
  taskIndex: number,
  ageDays: number,
): DemoEvent {
  const { memberId, loginName } = getCookOnShift(context, ageDays + 1);
  // Any earlier time could fall on yesterday when the demo is seeded just after midnight.
  const instant =
    ageDays === 0
      ? new Date(context.nowMs).toISOString()
      : addMinutes(
          getPastInstant(context.nowMs, ageDays, CLEANING_TIME),
          taskIndex + MAX_TIME_VARIATION_MINUTES * getVariation(ageDays),
        );
  return {
    entityType: 'taskCompletion',
    instant,
    loginName,
    record: {
      id: randomUUID(),
      taskId,
      doneAt: instant,
      doneBy: memberId,
      createdAt: instant,
    },
  };
}

/** Lists each cleaning task with its completions. */
export function listTaskEvents(context: DemoContext): DemoEvent[] {
  const instant = getSetupInstant(context.nowMs);
  return DEMO_TASKS.flatMap(
    ({ completedDayAges, ...fields }, taskIndex): DemoEvent[] => {
      const id = randomUUID();
      return [
        {
          entityType: 'cleaningTask',
          instant,
          loginName: 'owner',
          record: {
            ...fields,
            id,
            active: true,
            createdAt: instant,
            updatedAt: instant,
          },
        },
        ...completedDayAges.map(ageDays =>
          createCompletionEvent(context, id, taskIndex, ageDays),
        ),
      ];
    },
  );
}
