import { randomUUID } from 'node:crypto';
import {
  DEMO_APPLIANCES,
  type DemoAppliance,
  type OutOfRangeValues,
} from './appliances';
import {
  addMinutes,
  getCookOnShift,
  getPastDate,
  getPastInstant,
  getSetupInstant,
  getVariation,
  OPEN_DAY_AGES,
  type DemoContext,
  type DemoEvent,
} from './timeline';

const MAX_DRIFT_C = 0.8;
const MAX_TIME_VARIATION_MINUTES = 12;
const RECHECK_DELAY_MINUTES = 35;
const MIN_READING_GAP_MINUTES = 120;

function listReadingEvents(
  context: DemoContext,
  appliance: DemoAppliance,
  applianceId: string,
): DemoEvent[] {
  const {
    fields,
    typicalC,
    readingTime,
    lastReading,
    incidents,
    corrections,
    skippedDayAges,
  } = appliance;

  function createReadingEvent(
    instant: string,
    ageDays: number,
    values?: OutOfRangeValues,
  ): DemoEvent<'reading'> {
    const { memberId, loginName } = getCookOnShift(context, ageDays);
    const valueC = typicalC + MAX_DRIFT_C * getVariation(ageDays + typicalC);
    return {
      entityType: 'reading',
      instant,
      loginName,
      record: {
        id: randomUUID(),
        applianceId,
        valueC: Number(valueC.toFixed(1)),
        minC: fields.minC,
        maxC: fields.maxC,
        source: 'manual',
        takenAt: instant,
        takenBy: memberId,
        createdAt: instant,
        ...values,
      },
    };
  }

  function listDayEvents(ageDays: number): DemoEvent[] {
    const instant = addMinutes(
      getPastInstant(context.nowMs, ageDays, readingTime),
      MAX_TIME_VARIATION_MINUTES * getVariation(ageDays),
    );
    const incident = incidents?.find(entry => entry.ageDays === ageDays);
    const original = createReadingEvent(instant, ageDays, incident?.values);
    if (incident) {
      return [
        original,
        createReadingEvent(addMinutes(instant, RECHECK_DELAY_MINUTES), ageDays),
      ];
    }

    const correction = corrections?.find(entry => entry.ageDays === ageDays);
    if (!correction) {
      return [original];
    }
    const { delayMinutes, valueC, amendmentReason } = correction;
    const createdAt = addMinutes(instant, delayMinutes);
    const record = {
      ...original.record,
      id: randomUUID(),
      amendsId: original.record.id,
      valueC,
      amendmentReason,
      createdAt,
    };
    return [original, { ...original, instant: createdAt, record }];
  }

  const routineEvents = OPEN_DAY_AGES.filter(
    ageDays => !skippedDayAges?.includes(ageDays),
  ).flatMap(listDayEvents);
  if (!lastReading) {
    return routineEvents;
  }
  const lastInstant = addMinutes(
    new Date(context.nowMs).toISOString(),
    -lastReading.ageMinutes,
  );
  const cutoffInstant = addMinutes(lastInstant, -MIN_READING_GAP_MINUTES);
  return [
    ...routineEvents.filter(event => event.instant < cutoffInstant),
    createReadingEvent(lastInstant, 0, lastReading.values),
  ];
}

function listMaintenanceEvents(
  { nowMs, owner }: DemoContext,
  { maintenance = [] }: DemoAppliance,
  applianceId: string,
): DemoEvent[] {
  return maintenance.map(
    ({ ageDays, kind, description, daysAhead = 0 }, index) => {
      const instant = addMinutes(
        getPastInstant(nowMs, ageDays, '15:10'),
        index,
      );
      return {
        entityType: 'maintenanceEvent',
        instant,
        loginName: owner.loginName,
        record: {
          id: randomUUID(),
          applianceId,
          kind,
          date: getPastDate(nowMs, ageDays - daysAhead),
          description,
          doneBy: kind === 'scheduled' ? null : owner.memberId,
          createdAt: instant,
        },
      };
    },
  );
}

/** Lists each appliance with its readings and maintenance. */
export function listApplianceEvents(context: DemoContext): DemoEvent[] {
  const instant = getSetupInstant(context.nowMs);
  return DEMO_APPLIANCES.flatMap((appliance): DemoEvent[] => {
    const id = randomUUID();
    return [
      {
        entityType: 'appliance',
        instant,
        loginName: 'owner',
        record: {
          ...appliance.fields,
          id,
          createdAt: instant,
          updatedAt: instant,
        },
      },
      ...listReadingEvents(context, appliance, id),
      ...listMaintenanceEvents(context, appliance, id),
    ];
  });
}
