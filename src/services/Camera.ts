import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './DeviceServices';

/** A rectangle in fractions, from 0 to 1, of the viewfinder's width and height. */
export interface CropRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  /** Returns the URI of a temporary upright JPEG of `cropRegion`, at most 1280 px wide. `null` keeps the whole photo. */
  capturePhoto(cropRegion: CropRegion | null): Promise<string>;
}

export interface CameraCapabilities {
  hasTorch: boolean;
  maxZoomFactor: number;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** 1 is no magnification. */
  zoomFactor: number;
  onReady: (capabilities: CameraCapabilities) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The live picture, scaled to cover its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
