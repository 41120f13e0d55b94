import { TABLE_CARD_FILE_NAME } from '@frimas/domain/api/menu';
import type { ServerDependencies } from '../dependencies';
import { createFileResponse, type ApiServer } from '../http/ApiServer';
import { generateTableCards } from './generateTableCards';
import { getMenuUrl } from './menuUrl';

export function registerTableCardRoute(
  server: ApiServer,
  { database, configuration }: ServerDependencies,
): void {
  server.get(
    '/menu/table-card',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Get a printable sheet of table cards with the menu's QR code",
        response: createFileResponse('application/pdf'),
      },
    },
    async ({ actor }, reply) => {
      const { name, menuSlug } = await database
        .selectFrom('restaurants')
        .select(['name', 'menuSlug'])
        .where('id', '=', actor.restaurantId)
        .executeTakeFirstOrThrow();
      const file = await generateTableCards({
        restaurantName: name,
        menuUrl: getMenuUrl(configuration.publicUrl, menuSlug),
      });
      return reply
        .type('application/pdf')
        .header(
          'content-disposition',
          `attachment; filename="${TABLE_CARD_FILE_NAME}"`,
        )
        .send(file);
    },
  );
}
