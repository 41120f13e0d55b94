import fc from 'fast-check';
import { z } from 'zod';
import { startRealBackend, type RealBackend } from '../src/testing/realBackend';
import {
  createInMemoryBackend,
  createPostgresBackend,
  type SimulationBackend,
} from './testing/simulation/backends';
import { runSimulation } from './testing/simulation/runSimulation';
import { stepsArbitrary } from './testing/simulation/steps';

const {
  SIMULATION_FIRST_SEED,
  SIMULATION_FAKE_SEED_COUNT,
  SIMULATION_POSTGRES_SEED_COUNT,
} = z
  .object({
    SIMULATION_FIRST_SEED: z.coerce.number().int().default(1),
    SIMULATION_FAKE_SEED_COUNT: z.coerce.number().int().default(40),
    SIMULATION_POSTGRES_SEED_COUNT: z.coerce.number().int().default(3),
  })
  .parse(process.env);

/** Long enough to shrink a failure on a slow machine. */
const TIMEOUT_MS =
  300_000 +
  10_000 * (SIMULATION_FAKE_SEED_COUNT + SIMULATION_POSTGRES_SEED_COUNT);

/** Each seed is one run, so `SIMULATION_FIRST_SEED` alone reproduces a failure. */
async function checkSeeds(
  seedCount: number,
  createBackend: () => SimulationBackend,
) {
  for (let index = 0; index < seedCount; index += 1) {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, steps =>
        runSimulation(createBackend(), steps),
      ),
      {
        seed: SIMULATION_FIRST_SEED + index,
        numRuns: 1,
        unbiased: true,
        includeErrorInReport: true,
      },
    );
  }
}

test(
  'three devices under faults converge on the fake server with no record lost',
  () => checkSeeds(SIMULATION_FAKE_SEED_COUNT, createInMemoryBackend),
  TIMEOUT_MS,
);

describe('on PostgreSQL', () => {
  let backend: RealBackend;

  beforeAll(async () => {
    backend = await startRealBackend();
  });
  afterAll(() => backend.close());

  test(
    'three devices under faults converge with no record lost',
    () =>
      checkSeeds(SIMULATION_POSTGRES_SEED_COUNT, () =>
        createPostgresBackend(backend),
      ),
    TIMEOUT_MS,
  );
});
