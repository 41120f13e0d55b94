import {
  decideProposal,
  hasOrientationCue,
  NO_PROPOSAL,
  type DisplayProposal,
} from './decideProposal';
import { locateText } from './locateText';
import type { Networks } from './networks';
import { decodePhoto, type Photo } from './photoPixels';
import { recognizeText } from './recognizeText';
import { getPhotoPoint, type RotatedBox } from './rotatedBox';

const MIN_LOCATION_PROBABILITY = 0.75;

/** In digit heights. The left margin is wide enough to show the end of a minus sign. */
const MIN_LEFT_MARGIN = 0.25;
const MIN_RIGHT_MARGIN = 0.08;

/** Text near a side of the photo may have lost a digit or its minus sign. */
function isCutOff(box: RotatedBox, photo: Photo): boolean {
  const left = getPhotoPoint(
    box,
    -box.width / 2 - MIN_LEFT_MARGIN * box.height,
    0,
  );
  const right = getPhotoPoint(
    box,
    box.width / 2 + MIN_RIGHT_MARGIN * box.height,
    0,
  );
  return left.x < 0 || right.x > photo.width;
}

/** Reads one photo on the calling thread. */
export async function readDisplay(
  networks: Networks,
  image: Uint8Array,
): Promise<DisplayProposal> {
  const photo = await decodePhoto(image);
  if (!photo) {
    return NO_PROPOSAL;
  }
  const { box, probability } = await locateText(networks, photo);
  if (probability < MIN_LOCATION_PROBABILITY || isCutOff(box, photo)) {
    return NO_PROPOSAL;
  }
  const recognitions = await recognizeText(networks, photo, box);
  const isUpsideDown =
    !hasOrientationCue(recognitions) &&
    hasOrientationCue(
      await recognizeText(networks, photo, {
        ...box,
        angle: box.angle + Math.PI,
      }),
    );
  return isUpsideDown ? NO_PROPOSAL : decideProposal(recognitions);
}
