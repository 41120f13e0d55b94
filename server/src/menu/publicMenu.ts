import { sortDishes } from '@frimas/domain/menu/menuOrder';
import { isDishPublic, type Dish } from '@frimas/domain/records/dish';
import type { Database } from '../database/createDatabase';

export interface PublicMenu {
  restaurantName: string;
  timezone: string;
  updatedAtMs: number;
  dishes: Dish[];
}

/**
 * Returns the id of the restaurant's last change batch, or `null` for an unknown `menuSlug`.
 * Unlike a change number, a batch id is never used again after a restore from backup.
 */
export async function findMenuVersion(
  database: Database,
  menuSlug: string,
): Promise<string | null> {
  const batch = await database
    .selectFrom('changeBatches')
    .select('id')
    .where('restaurantId', '=', query =>
      query
        .selectFrom('restaurants')
        .select('restaurants.id')
        .where('menuSlug', '=', menuSlug),
    )
    .orderBy('lastChangeNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return batch?.id ?? null;
}

/** Returns the visible dishes from one database snapshot, or `null` unless the menu is published. */
export function findPublicMenu(
  database: Database,
  menuSlug: string,
): Promise<PublicMenu | null> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const publication = await transaction
        .selectFrom('restaurants')
        .innerJoin(
          'menuPublications',
          'menuPublications.restaurantId',
          'restaurants.id',
        )
        .select([
          'restaurants.id',
          'name',
          'timezone',
          'menuPublications.updatedAt',
        ])
        .where('menuSlug', '=', menuSlug)
        .where('menuPublished', '=', true)
        .executeTakeFirst();
      if (!publication) {
        return null;
      }
      const dishes = await transaction
        .selectFrom('dishes')
        .selectAll()
        .where('restaurantId', '=', publication.id)
        .execute();
      return {
        restaurantName: publication.name,
        timezone: publication.timezone,
        // Hiding or archiving a dish also updates the menu.
        updatedAtMs: dishes.reduce(
          (latestMs, dish) => Math.max(latestMs, Date.parse(dish.updatedAt)),
          Date.parse(publication.updatedAt),
        ),
        dishes: sortDishes(dishes.filter(isDishPublic)),
      };
    });
}
