import modelFormat from './models/format.json';
import type { Networks } from './networks';
import type { Photo } from './photoPixels';
import { getPhotoPoint, type RotatedBox } from './rotatedBox';

const COLUMN_COUNT = modelFormat.locator.width / modelFormat.locator.stride;
const ASPECT_RATIO = modelFormat.locator.width / modelFormat.locator.height;

/** Lengths are in cells. */
type CellOutput = [
  logit: number,
  offsetX: number,
  offsetY: number,
  logWidth: number,
  logHeight: number,
  angle: number,
];

export interface Location {
  box: RotatedBox;
  /** Low when the photo has no text, or two texts of equal prominence. */
  probability: number;
}

function decodeCells(cells: CellOutput[], view: RotatedBox): Location[] {
  const cellSize = view.width / COLUMN_COUNT;
  // The softmax has one more class, "no text", whose logit is 0.
  const softmaxSum = cells.reduce((sum, [logit]) => sum + Math.exp(logit), 1);
  return cells.map(
    ([logit, offsetX, offsetY, logWidth, logHeight, angle], index) => {
      const center = getPhotoPoint(
        view,
        ((index % COLUMN_COUNT) + 0.5 + offsetX) * cellSize - view.width / 2,
        (Math.floor(index / COLUMN_COUNT) + 0.5 + offsetY) * cellSize -
          view.height / 2,
      );
      return {
        probability: Math.exp(logit) / softmaxSum,
        box: {
          centerX: center.x,
          centerY: center.y,
          width: Math.exp(logWidth) * cellSize,
          height: Math.exp(logHeight) * cellSize,
          angle: view.angle + angle,
        },
      };
    },
  );
}

/** Averages the most probable location with the others that lie on the same text. */
function mergeLocations(locations: Location[]): Location {
  const peak = locations.reduce((best, location) =>
    location.probability > best.probability ? location : best,
  ).box;
  const cluster = locations.filter(
    ({ box }) =>
      Math.abs(box.centerX - peak.centerX) <=
        Math.max(peak.width, box.width) / 2 &&
      Math.abs(box.centerY - peak.centerY) <= peak.height / 2,
  );
  const probability = cluster.reduce(
    (sum, location) => sum + location.probability,
    0,
  );
  const getMean = (key: keyof RotatedBox): number =>
    cluster.reduce(
      (sum, location) => sum + location.box[key] * location.probability,
      0,
    ) / probability;
  return {
    probability,
    box: {
      centerX: getMean('centerX'),
      centerY: getMean('centerY'),
      width: getMean('width'),
      height: getMean('height'),
      angle: getMean('angle'),
    },
  };
}

/** Finds the display's main text in the whole photo, then measures it again in a close, levelled view. */
export async function locateText(
  { runLocator }: Networks,
  photo: Photo,
): Promise<Location> {
  async function locateInView(
    area: Omit<RotatedBox, 'height'>,
  ): Promise<Location> {
    const view = { ...area, height: area.width / ASPECT_RATIO };
    const { cells } = await runLocator(photo, view);
    return mergeLocations(decodeCells(cells as CellOutput[], view));
  }

  const { box, probability } = await locateInView({
    centerX: photo.width / 2,
    centerY: photo.height / 2,
    width: Math.max(photo.width, photo.height * ASPECT_RATIO),
    angle: 0,
  });
  const refined = await locateInView({
    ...box,
    width: Math.max(box.width + 2 * box.height, 4.5 * box.height),
  });
  return {
    box: refined.box,
    probability: Math.min(probability, refined.probability),
  };
}
