import { decodeCtc } from './decodeCtc';
import modelFormat from './models/format.json';
import type { Networks } from './networks';
import type { Photo } from './photoPixels';
import { getPhotoPoint, type RotatedBox } from './rotatedBox';

/** In digit heights. The wide crops catch a minus sign, a digit or a unit that the box left out. */
const CROP_SHAPES = [
  { leftMargin: 0.6, rightMargin: 1.1, height: 1.5 },
  { leftMargin: 0.8, rightMargin: 1.7, height: 1.65 },
  { leftMargin: 1.0, rightMargin: 1.2, height: 1.9 },
  { leftMargin: 1.3, rightMargin: 1.5, height: 1.45 },
  { leftMargin: 1.7, rightMargin: 1.3, height: 1.75 },
];

const MIN_CROP_WIDTH = 3;

/** The output of one recognizer for one crop. */
export interface Recognition {
  /** In a text, "?" stands for a letter or a colon. */
  textProbabilities: Map<string, number>;
  /** By unit: "C", "F", "%", or "" for none. */
  unitProbabilities: Map<string, number>;
}

function listCrops(box: RotatedBox): RotatedBox[] {
  return CROP_SHAPES.map(({ leftMargin, rightMargin, height }) => {
    const center = getPhotoPoint(
      box,
      ((rightMargin - leftMargin) / 2) * box.height,
      0,
    );
    return {
      centerX: center.x,
      centerY: center.y,
      width: Math.max(
        box.width + (leftMargin + rightMargin) * box.height,
        MIN_CROP_WIDTH * box.height,
      ),
      height: height * box.height,
      angle: box.angle,
    };
  });
}

/** Recognizes the text in `box` once for each crop and each recognizer. */
export async function recognizeText(
  { runRecognizers }: Networks,
  photo: Photo,
  box: RotatedBox,
): Promise<Recognition[]> {
  const recognitions: Recognition[] = [];
  for (const crop of listCrops(box)) {
    for (const { characters, units } of await runRecognizers(photo, crop)) {
      const unitProbabilities = units.flat().map(Math.exp);
      recognitions.push({
        textProbabilities: decodeCtc(characters, modelFormat.alphabet),
        unitProbabilities: new Map(
          modelFormat.units.map((unit, index) => [
            unit,
            unitProbabilities[index]!,
          ]),
        ),
      });
    }
  }
  return recognitions;
}
