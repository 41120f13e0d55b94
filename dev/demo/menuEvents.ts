import { randomUUID } from 'node:crypto';
import {
  DEMO_DISHES,
  DEMO_SUPPLIERS,
  type DemoDish,
  type DemoSupplier,
} from './menu';
import {
  addMinutes,
  getCookOnShift,
  getPastDate,
  getPastInstant,
  getSetupInstant,
  type DemoContext,
  type DemoEvent,
} from './timeline';

const LOT_ASSIGNMENT_DELAY_MINUTES = 90;

function createDeliveryEvent(
  context: DemoContext,
  supplier: DemoSupplier,
  ageDays: number,
): DemoEvent<'delivery'> {
  const { memberId, loginName } = getCookOnShift(context, ageDays);
  const instant = getPastInstant(context.nowMs, ageDays, '08:05');
  const refusal =
    supplier.refusal?.ageDays === ageDays ? supplier.refusal : null;
  return {
    entityType: 'delivery',
    instant,
    loginName,
    record: {
      id: randomUUID(),
      supplier: supplier.name,
      date: getPastDate(context.nowMs, ageDays),
      status: refusal ? 'refused' : 'accepted',
      lines: Object.entries(supplier.products).map(
        ([product, quantity], index) => ({
          product,
          quantity,
          lotOrOrigin: `${supplier.lotPrefix}-${2321 - ageDays * 10 + index}`,
        }),
      ),
      temperatureC: (refusal ?? supplier).temperatureC,
      note: refusal?.note,
      loggedBy: memberId,
      createdAt: instant,
    },
  };
}

/** Lists one assignment for each accepted delivery of the ingredient, oldest first. */
function listLotEvents(
  { owner }: DemoContext,
  deliveries: DemoEvent<'delivery'>[],
  dishId: string,
  ingredientName: string,
): DemoEvent<'lotAssignment'>[] {
  const ingredientId = randomUUID();
  return deliveries.flatMap(({ record: delivery }) => {
    const line = delivery.lines?.find(
      ({ product }) => product === ingredientName,
    );
    if (!line?.lotOrOrigin || delivery.status === 'refused') {
      return [];
    }
    const instant = addMinutes(
      delivery.createdAt,
      LOT_ASSIGNMENT_DELAY_MINUTES,
    );
    return {
      entityType: 'lotAssignment',
      instant,
      loginName: owner.loginName,
      record: {
        id: randomUUID(),
        dishId,
        ingredientId,
        ingredientName,
        supplier: delivery.supplier,
        lotOrOrigin: line.lotOrOrigin,
        receivedOn: delivery.date,
        deliveryId: delivery.id,
        assignedBy: owner.memberId,
        createdAt: instant,
      },
    };
  });
}

function listDishEvents(
  context: DemoContext,
  deliveries: DemoEvent<'delivery'>[],
  { productNames, visible = true, ...fields }: DemoDish,
  sortOrder: number,
): DemoEvent[] {
  const id = randomUUID();
  const createdAt = getSetupInstant(context.nowMs);
  const updatedAt = getPastInstant(context.nowMs, 1, '09:40');
  const lotEventsByIngredient = productNames.map(name =>
    listLotEvents(context, deliveries, id, name),
  );
  const ingredients = lotEventsByIngredient
    .flatMap(lotEvents => lotEvents.slice(-1))
    .map(({ record }) => ({
      id: record.ingredientId,
      name: record.ingredientName,
      supplier: record.supplier,
      lotOrOrigin: record.lotOrOrigin,
      receivedOn: record.receivedOn,
    }));
  const dish = { ...fields, id, visible, sortOrder, createdAt };
  return [
    {
      entityType: 'dish',
      instant: createdAt,
      loginName: 'owner',
      record: { ...dish, ingredients: [], updatedAt: createdAt },
    },
    ...lotEventsByIngredient.flat(),
    {
      entityType: 'dish',
      instant: updatedAt,
      loginName: 'owner',
      record: { ...dish, ingredients, updatedAt },
    },
  ];
}

/** Lists the deliveries, the dishes with their lots, and the menu's publication. */
export function listMenuEvents(context: DemoContext): DemoEvent[] {
  const deliveries = DEMO_SUPPLIERS.flatMap(supplier =>
    supplier.deliveryDayAges.map(ageDays =>
      createDeliveryEvent(context, supplier, ageDays),
    ),
  );
  const publishedAt = getPastInstant(context.nowMs, 24, '15:00');
  return [
    ...deliveries,
    ...DEMO_DISHES.flatMap((dish, index) =>
      listDishEvents(context, deliveries, dish, index),
    ),
    {
      entityType: 'menuPublication',
      instant: publishedAt,
      loginName: 'owner',
      record: {
        id: context.restaurantId,
        menuPublished: true,
        updatedAt: publishedAt,
      },
    },
  ];
}
