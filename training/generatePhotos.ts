import { stringify } from 'csv-stringify/sync';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { CONTENT_PICKERS } from './generator/displayContent';
import { generateDisplayPhoto } from './generator/generateDisplayPhoto';
import { createRandom } from './generator/random';

type Mix = keyof typeof CONTENT_PICKERS;

const MIXES = Object.keys(CONTENT_PICKERS) as Mix[];
const USAGE = `Usage: npm run generate:photos -- <directory> --mix <${MIXES.join('|')}>... [--count <photos per mix>] [--seed <integer>]`;
const MAX_PHOTO_SEED = 2 ** 31 - 1;

const argumentsSchema = z.object({
  directory: z.string(),
  mix: z.array(z.enum(MIXES)),
  count: z.coerce.number().int().positive().default(500),
  seed: z.coerce.number().int().default(0),
});

/** Writes generated photos and their `labels.csv`, for training or for `evaluate:photos`. */
async function generatePhotos({
  directory,
  mix: mixes,
  count,
  seed,
}: z.infer<typeof argumentsSchema>): Promise<void> {
  mkdirSync(directory, { recursive: true });
  const random = createRandom(seed);
  const labels = [];
  for (const mix of mixes) {
    for (let index = 0; index < count; index++) {
      const content = CONTENT_PICKERS[mix](random);
      const difficulty = Math.min(
        1,
        random.getFloat(0, mix === 'training' ? 1.2 : 1),
      );
      const { jpeg, box, unitExtent } = await generateDisplayPhoto({
        ...content,
        difficulty,
        seed: random.getInteger(0, MAX_PHOTO_SEED),
      });
      const file = `${mix}-${index}.jpg`;
      writeFileSync(path.join(directory, file), jpeg);
      const isTemperature =
        /^-?[\d.]+$/.test(content.text ?? '') && content.unit !== '%';
      labels.push({
        file,
        expected_text: isTemperature ? content.text : '',
        unit: content.unit,
        repository: `generated/${mix}`,
        display_text: content.text,
        difficulty,
        center_x: box.centerX,
        center_y: box.centerY,
        width: box.width,
        height: box.height,
        angle: box.angle,
        unit_extent: unitExtent,
      });
    }
  }
  writeFileSync(
    path.join(directory, 'labels.csv'),
    stringify(labels, { header: true }),
  );
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      mix: { type: 'string', multiple: true },
      count: { type: 'string' },
      seed: { type: 'string' },
    },
  });
  const result = argumentsSchema.safeParse({
    ...values,
    directory: positionals[0],
  });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  await generatePhotos(result.data);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
