import {
  decideProposal,
  hasOrientationCue,
  NO_PROPOSAL,
  type DisplayProposal,
} from './decideProposal';
import { isCutOff } from './isCutOff';
import { locateText } from './locateText';
import type { Networks } from './networks';
import { decodePhoto } from './photoPixels';
import { recognizeText } from './recognizeText';

/** Reads one photo on the calling thread. */
export async function readDisplay(
  networks: Networks,
  image: Uint8Array,
): Promise<DisplayProposal> {
  const photo = await decodePhoto(image);
  if (!photo) {
    return NO_PROPOSAL;
  }
  const box = await locateText(networks, photo);
  if (!box || isCutOff(box, photo.width)) {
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
