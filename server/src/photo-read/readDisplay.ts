import {
  decideProposal,
  NO_PROPOSAL,
  type DisplayProposal,
} from './decideProposal';
import { locateText } from './locateText';
import type { Networks } from './networks';
import { decodePhoto, type Photo } from './photoPixels';
import { recognizeText } from './recognizeText';
import { getPhotoPoint, type RotatedBox } from './rotatedBox';

const MIN_LOCATION_PROBABILITY = 0.6;

/** In digit heights. */
const MIN_EDGE_MARGIN = 0.05;

/** Text that reaches a side of the photo may have lost a digit or its minus sign. */
function isCutOff(box: RotatedBox, photo: Photo): boolean {
  const reach = box.width / 2 + MIN_EDGE_MARGIN * box.height;
  return (
    getPhotoPoint(box, -reach, 0).x < 0 ||
    getPhotoPoint(box, reach, 0).x > photo.width
  );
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
  return decideProposal(await recognizeText(networks, photo, box));
}
