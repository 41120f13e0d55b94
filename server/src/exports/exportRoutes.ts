import {
  exportRequestSchema,
  getExportFileName,
  type ExportFormat,
} from '@frimas/domain/api/exports';
import { finished, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies';
import { createFileResponse, type ApiServer } from '../http/ApiServer';
import { generateCsv } from './csv/generateCsv';
import { createExportSlots } from './exportSlots';
import { createExportSource, type ExportSource } from './exportSource';
import { generatePdf } from './pdf/generatePdf';

const EXPORT_IDLE_TIMEOUT_MS = 60_000;

type Chunks = AsyncIterable<Buffer | string>;

interface Exporter {
  format: ExportFormat;
  mediaType: string;
  contentType: string;
  generateChunks(source: ExportSource): Chunks;
}

const EXPORTERS: Exporter[] = [
  {
    format: 'pdf',
    mediaType: 'application/pdf',
    contentType: 'application/pdf',
    generateChunks: generatePdf,
  },
  {
    format: 'csv',
    mediaType: 'text/csv',
    contentType: 'text/csv; charset=utf-8',
    generateChunks: generateCsv,
  },
];

/** Lets the event loop serve other requests between chunks, however fast the client reads. */
async function* yieldBetweenChunks(chunks: Chunks): Chunks {
  for await (const chunk of chunks) {
    yield chunk;
    await setImmediate();
  }
}

export function registerExportRoutes(
  server: ApiServer,
  dependencies: ServerDependencies,
): void {
  const { exportIdleTimeoutMs = EXPORT_IDLE_TIMEOUT_MS } =
    dependencies.configuration;
  const exportSlots = createExportSlots();

  for (const { format, mediaType, contentType, generateChunks } of EXPORTERS) {
    server.post(
      `/exports/${format}`,
      {
        config: { access: 'owner' },
        schema: {
          summary: `Export the records of a date range as ${format.toUpperCase()}`,
          body: exportRequestSchema,
          response: createFileResponse(mediaType),
        },
      },
      async ({ actor, body }, reply) => {
        const releaseSlot = exportSlots.acquireSlot(actor.restaurantId);
        finished(reply.raw, releaseSlot);
        reply.raw.setTimeout(exportIdleTimeoutMs, () => reply.raw.destroy());

        const source = await createExportSource(
          dependencies,
          actor.restaurantId,
          body,
        );
        const chunks = yieldBetweenChunks(generateChunks(source));
        // When the stream fails, Fastify destroys the socket, so the client never sees a complete response.
        return reply
          .type(contentType)
          .header('cache-control', 'no-store')
          .header(
            'content-disposition',
            `attachment; filename="${getExportFileName(body, format)}"`,
          )
          .send(Readable.from(chunks, { objectMode: false }));
      },
    );
  }
}
