import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ViewfinderProps } from '../../../src/services/Camera';
import { getCropRectangle, type Rectangle } from './cropRectangle';
import { useDeviceState } from './deviceState';
import emptySceneUri from './emptyScene.svg';

const MAX_PHOTO_WIDTH = 1280;
const JPEG_QUALITY = 0.85;
const CAPABILITIES = { hasTorch: true, maxZoomFactor: 4 };

async function encodeJpeg(
  image: HTMLImageElement,
  { x, y, width, height }: Rectangle,
): Promise<Blob> {
  const scale = Math.min(1, MAX_PHOTO_WIDTH / width);
  const canvas = new OffscreenCanvas(
    Math.round(width * scale),
    Math.round(height * scale),
  );
  canvas
    .getContext('2d')
    ?.drawImage(image, x, y, width, height, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Shows the picture selected on the control page in place of a live camera. */
export function Viewfinder({
  ref,
  isTorchOn,
  zoomFactor,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const { cameraPictureUri } = useDeviceState();
  const imageRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto(cropRegion) {
      const image = imageRef.current;
      if (!image) {
        throw new Error('capturePhoto was called after Viewfinder unmounted');
      }
      await image.decode();
      const picture = {
        width: image.naturalWidth,
        height: image.naturalHeight,
      };
      const viewfinder = {
        width: image.clientWidth,
        height: image.clientHeight,
      };
      const rectangle = cropRegion
        ? getCropRectangle(picture, viewfinder, zoomFactor, cropRegion)
        : { x: 0, y: 0, ...picture };
      return URL.createObjectURL(await encodeJpeg(image, rectangle));
    },
  }));

  return (
    <div className="viewfinder" data-torch={isTorchOn}>
      <img
        ref={imageRef}
        alt=""
        src={cameraPictureUri ?? emptySceneUri}
        draggable={false}
        style={{ scale: zoomFactor }}
        onLoad={() => onReady(CAPABILITIES)}
        onError={() => onError(new Error('cameraPictureUri is not an image'))}
      />
    </div>
  );
}
