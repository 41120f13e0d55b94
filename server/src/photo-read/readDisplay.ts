import {
  decideProposal,
  hasOrientationCue,
  NO_PROPOSAL,
  type DisplayProposal,
} from './decideProposal';
import { isTextClipped } from './isTextClipped';
import { locateText } from './locateText';
import type { Networks } from './networks';
import { decodePhoto, type Photo } from './photoPixels';
import { recognizeText } from './recognizeText';
import type { RotatedBox } from './rotatedBox';

/** Whether `box`, turned by 180°, holds a temperature with an orientation cue. */
async function isUpsideDown(
  networks: Networks,
  photo: Photo,
  box: RotatedBox,
): Promise<boolean> {
  const recognitions = await recognizeText(networks, photo, {
    ...box,
    angle: box.angle + Math.PI,
  });
  return (
    hasOrientationCue(recognitions) &&
    decideProposal(recognitions).valueC !== null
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
  const box = await locateText(networks, photo);
  if (!box || isTextClipped(box, photo.width)) {
    return NO_PROPOSAL;
  }
  const recognitions = await recognizeText(networks, photo, box);
  if (
    !hasOrientationCue(recognitions) &&
    (await isUpsideDown(networks, photo, box))
  ) {
    return NO_PROPOSAL;
  }
  return decideProposal(recognitions);
}
