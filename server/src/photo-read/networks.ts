import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import modelFormat from './models/format.json';
import { CHANNEL_COUNT, cropView, type Photo } from './photoPixels';
import type { RotatedBox } from './rotatedBox';

// The worker pool already runs one photo on each core.
env.wasm.numThreads = 1;

/** Runs a network on one view of a photo. Each output is a list of rows along its last axis. */
export type Network<OutputName extends string> = (
  photo: Photo,
  view: RotatedBox,
) => Promise<Record<OutputName, number[][]>>;

export interface Networks {
  runLocator: Network<'cells'>;
  /** Their errors differ, so a proposal needs both to agree. */
  recognizers: Network<'characters' | 'units'>[];
}

function splitRows(tensor: Tensor): number[][] {
  const values = [...(tensor.data as Float32Array)];
  const rowLength = tensor.dims.at(-1)!;
  return Array.from({ length: values.length / rowLength }, (_, index) =>
    values.slice(index * rowLength, (index + 1) * rowLength),
  );
}

async function loadNetwork(
  fileName: string,
  size: { width: number; height: number },
): Promise<Network<string>> {
  const session = await InferenceSession.create(
    await readFile(path.join(__dirname, 'models', fileName)),
  );
  return async (photo, view) => {
    const pixels = new Tensor(await cropView(photo, view, size), [
      1,
      size.height,
      size.width,
      CHANNEL_COUNT,
    ]);
    const outputs = await session.run({ pixels });
    return Object.fromEntries(
      Object.entries(outputs).map(([outputName, tensor]) => [
        outputName,
        splitRows(tensor),
      ]),
    );
  };
}

export async function loadNetworks(): Promise<Networks> {
  return {
    runLocator: await loadNetwork('locator.onnx', modelFormat.locator),
    recognizers: [
      await loadNetwork('recognizer-1.onnx', modelFormat.recognizer),
      await loadNetwork('recognizer-2.onnx', modelFormat.recognizer),
    ],
  };
}
