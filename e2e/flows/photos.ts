import { generateCameraPicture } from '../../dev/environment/cameraPicture';
import type { DisplayContent } from '../../training/generator/displayContent';
import type { Device } from '../support/Device';

/** Draws a plain red LED panel. */
const DISPLAY_SEED = 8;

/** From Log Reading, points the camera at a generated display and takes the photo. */
export async function photographDisplay(
  device: Device,
  content: DisplayContent,
) {
  await device.setCameraPicture(
    await generateCameraPicture({ ...content, seed: DISPLAY_SEED }),
  );
  await device.page.getByRole('button', { name: 'Lire par photo' }).click();
  await device.page.getByRole('button', { name: 'Prendre la photo' }).click();
}
