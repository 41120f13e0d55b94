import modelFormat from './models/format.json';
import type { Networks } from './networks';
import type { Photo } from './photoPixels';
import { getPhotoPoint, type RotatedBox } from './rotatedBox';

const COLUMN_COUNT = modelFormat.locator.width / modelFormat.locator.stride;
const ASPECT_RATIO = modelFormat.locator.width / modelFormat.locator.height;

const MIN_LOCATION_PROBABILITY = 0.75;
/**
 * The locator misses digits under about a fifth of its view's height, so a second search magnifies the centre.
 * That search is stricter, since a magnified number on a dial resembles a display.
 */
const SEARCHES = [
  { zoom: 1, minProbability: MIN_LOCATION_PROBABILITY },
  { zoom: 1.8, minProbability: 0.97 },
];

/** Lengths are in cells. */
type CellOutput = [
  logit: number,
  offsetX: number,
  offsetY: number,
  logWidth: number,
  logHeight: number,
  angle: number,
];

interface Location {
  box: RotatedBox;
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

function sumProbabilities(locations: Location[]): number {
  return locations.reduce((sum, { probability }) => sum + probability, 0);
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
  const probability = sumProbabilities(cluster);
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

/** `otherTextProbability` is high when the view has a second text of equal prominence. */
async function locateInView(
  { runLocator }: Networks,
  photo: Photo,
  area: Omit<RotatedBox, 'height'>,
): Promise<Location & { otherTextProbability: number }> {
  const view = { ...area, height: area.width / ASPECT_RATIO };
  const { cells } = await runLocator(photo, view);
  const locations = decodeCells(cells as CellOutput[], view);
  const location = mergeLocations(locations);
  return {
    ...location,
    otherTextProbability: sumProbabilities(locations) - location.probability,
  };
}

/** Measures `box` again, in a close and levelled view. */
async function refineBox(
  networks: Networks,
  photo: Photo,
  box: RotatedBox,
): Promise<RotatedBox | null> {
  const refined = await locateInView(networks, photo, {
    ...box,
    width: Math.max(box.width + 2 * box.height, 4.5 * box.height),
  });
  return refined.probability >= MIN_LOCATION_PROBABILITY ? refined.box : null;
}

/** Returns the box of the display's main text, or `null` if no location reaches `minProbability`. */
export async function locateText(
  networks: Networks,
  photo: Photo,
): Promise<RotatedBox | null> {
  for (const { zoom, minProbability } of SEARCHES) {
    const { box, probability, otherTextProbability } = await locateInView(
      networks,
      photo,
      {
        centerX: photo.width / 2,
        centerY: photo.height / 2,
        width: Math.max(photo.width, photo.height * ASPECT_RATIO) / zoom,
        angle: 0,
      },
    );
    if (probability >= minProbability) {
      return refineBox(networks, photo, box);
    }
    if (otherTextProbability > 1 - MIN_LOCATION_PROBABILITY) {
      return null;
    }
  }
  return null;
}
