import { negotiate } from '@fastify/accept-negotiator';
import { DEFAULT_LOCALE, localeSchema } from '@frimas/domain/locale';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/ApiServer';
import {
  createMenuPageCache,
  encodePage,
  type EncodedPage,
} from './menuPageCache';
import {
  CONTENT_SECURITY_POLICY,
  renderUnavailablePage,
} from './renderMenuPage';

const MENU_SLUG_PATTERN = /^[a-z\d]+$/i;

const HTML_CONTENT = { 'text/html': { schema: z.string() } };

function sendPage(
  reply: FastifyReply,
  statusCode: number,
  page: EncodedPage,
): FastifyReply {
  reply.code(statusCode).headers({
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'cache-control': 'no-store',
    vary: 'accept-encoding',
  });
  return negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(page.gzip)
    : reply.send(page.identity);
}

export function registerMenuPageRoute(
  server: ApiServer,
  { database }: ServerDependencies,
): void {
  const pageCache = createMenuPageCache(database);
  const unavailablePage = encodePage(renderUnavailablePage());

  server.get(
    '/m/:menuSlug',
    {
      config: { access: 'public' },
      // Pages are compressed once, when they are cached.
      compress: false,
      schema: {
        summary: 'Show the published menu to a diner',
        params: z.object({ menuSlug: z.string() }),
        querystring: z.object({
          lang: localeSchema.default(DEFAULT_LOCALE).catch(DEFAULT_LOCALE),
        }),
        response: {
          200: { description: 'The menu', content: HTML_CONTENT },
          404: {
            description: 'The slug is unknown or the menu is unpublished',
            content: HTML_CONTENT,
          },
          503: {
            description: 'The menu could not be read',
            content: HTML_CONTENT,
          },
        },
      },
      errorHandler: (error, request, reply) => {
        request.log.error({ err: error }, 'menu page failed');
        sendPage(reply, 503, unavailablePage);
      },
    },
    async ({ params: { menuSlug }, query }, reply) => {
      const page = MENU_SLUG_PATTERN.test(menuSlug)
        ? await pageCache.findPage(menuSlug.toLowerCase(), query.lang)
        : null;
      await sendPage(reply, page ? 200 : 404, page ?? unavailablePage);
    },
  );
}
