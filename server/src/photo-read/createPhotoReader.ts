import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
import type { DisplayProposal } from './decideProposal';

const MAX_THREAD_COUNT = 2;

/** The last of this many reads still finishes well within the app's 10 s timeout. */
export const MAX_PENDING_READ_COUNT = 24;

export class PhotoReaderBusyError extends Error {
  constructor() {
    super(
      `The photo reader already has ${MAX_PENDING_READ_COUNT} pending reads`,
    );
    this.name = 'PhotoReaderBusyError';
  }
}

export interface PhotoReader {
  /** Rejects with `PhotoReaderBusyError`, at once, when the queue is full. */
  readDisplay(image: Buffer): Promise<DisplayProposal>;
  /** Waits for the pending reads, then stops the worker threads. */
  close(): Promise<void>;
}

function createPool(): Piscina<Uint8Array, DisplayProposal> {
  // One core stays free for the event loop.
  const threadCount = Math.max(
    1,
    Math.min(MAX_THREAD_COUNT, availableParallelism() - 1),
  );
  return new Piscina({
    filename: path.join(__dirname, 'readerWorker.js'),
    execArgv: [],
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: Infinity,
  });
}

/** The worker threads start, and load the networks, on the first read. */
export function createPhotoReader(): PhotoReader {
  let pool: Piscina<Uint8Array, DisplayProposal> | undefined;
  let pendingReadCount = 0;

  return {
    async readDisplay(image) {
      if (pendingReadCount >= MAX_PENDING_READ_COUNT) {
        throw new PhotoReaderBusyError();
      }
      pool ??= createPool();
      pendingReadCount++;
      try {
        return await pool.run(image);
      } finally {
        pendingReadCount--;
      }
    },
    async close() {
      await pool?.close();
    },
  };
}
