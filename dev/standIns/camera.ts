import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import type { Camera, CameraAccess } from '../../services/scan/camera';
import { createSignal } from '../../services/signal';
import { chooseFile } from './files';
import { remembered } from './remembered';

export const isCameraAllowed = remembered('camera', true);
export const hasWebcam = createSignal(true);
/** The address of a picture file that stands in for the camera. */
export const picture = createSignal<string | null>(null);

const ACCESS = { granted: 'granted', denied: 'denied', undetermined: 'askable' } as const;

async function accessBy(ask: () => Promise<PermissionResponse>): Promise<CameraAccess> {
  hasWebcam.set((await navigator.mediaDevices.enumerateDevices()).some(({ kind }) => kind === 'videoinput'));
  if (!isCameraAllowed.get()) return 'denied';
  return picture.get() || !hasWebcam.get() ? 'granted' : ACCESS[(await ask()).status];
}

export const camera: Camera = {
  access: () => accessBy(ExpoCamera.getCameraPermissionsAsync),
  requestAccess: () => accessBy(ExpoCamera.requestCameraPermissionsAsync),
  // A browser's photo is only ever in memory.
  deletePhoto: () => {},
};

export async function choosePicture() {
  const file = await chooseFile();
  if (file) picture.set(URL.createObjectURL(file));
}
