import { generateCameraPicture } from '../../dev/environment/cameraPicture';
import type { DisplayContent } from '../../training/generator/displayContent';
import type { Device } from '../support/Device';

/** From Log Reading, points the camera at a generated display and takes the photo. */
export async function photographDisplay(
  device: Device,
  content: DisplayContent,
) {
  await device.setCameraPicture(
    await generateCameraPicture({ ...content, seed: 1 }),
  );
  await device.page.getByRole('button', { name: 'Lire par photo' }).click();
  await device.page.getByRole('button', { name: 'Prendre la photo' }).click();
}
