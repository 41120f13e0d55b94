import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import modelFormat from './models/format.json';
import { CHANNEL_COUNT, cropView, type Photo, type Size } from './photoPixels';
import type { RotatedBox } from './rotatedBox';

// The worker pool already runs one photo on each core.
env.wasm.numThreads = 1;

/** Each output is a list of rows along its last axis. */
type Outputs<OutputName extends string> = Record<OutputName, number[][]>;

/** Each function runs on one view of a photo. */
export interface Networks {
  runLocator(photo: Photo, view: RotatedBox): Promise<Outputs<'cells'>>;
  /** Returns the outputs of each recognizer. Their errors differ, so a proposal needs both to agree. */
  runRecognizers(
    photo: Photo,
    view: RotatedBox,
  ): Promise<Outputs<'characters' | 'units'>[]>;
}

function splitRows(tensor: Tensor): number[][] {
  const values = [...(tensor.data as Float32Array)];
  const rowLength = tensor.dims.at(-1)!;
  return Array.from({ length: values.length / rowLength }, (_, index) =>
    values.slice(index * rowLength, (index + 1) * rowLength),
  );
}

async function loadSession(fileName: string): Promise<InferenceSession> {
  return InferenceSession.create(
    await readFile(path.join(__dirname, 'models', fileName)),
  );
}

async function createInputTensor(
  photo: Photo,
  view: RotatedBox,
  size: Size,
): Promise<Tensor> {
  return new Tensor(await cropView(photo, view, size), [
    1,
    size.height,
    size.width,
    CHANNEL_COUNT,
  ]);
}

async function runSession(
  session: InferenceSession,
  pixels: Tensor,
): Promise<Outputs<string>> {
  const outputs = await session.run({ pixels });
  return Object.fromEntries(
    Object.entries(outputs).map(([outputName, tensor]) => [
      outputName,
      splitRows(tensor),
    ]),
  );
}

export async function loadNetworks(): Promise<Networks> {
  const locator = await loadSession('locator.onnx');
  const recognizers = [
    await loadSession('recognizer-1.onnx'),
    await loadSession('recognizer-2.onnx'),
  ];
  return {
    async runLocator(photo, view) {
      const pixels = await createInputTensor(photo, view, modelFormat.locator);
      return runSession(locator, pixels);
    },
    async runRecognizers(photo, view) {
      const pixels = await createInputTensor(
        photo,
        view,
        modelFormat.recognizer,
      );
      const outputs: Outputs<string>[] = [];
      for (const recognizer of recognizers) {
        outputs.push(await runSession(recognizer, pixels));
      }
      return outputs;
    },
  };
}
