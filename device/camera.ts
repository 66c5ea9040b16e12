import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import type { Camera, CameraAccess } from '../services/scan/camera';

function accessOf({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const camera: Camera = {
  access: () => ExpoCamera.getCameraPermissionsAsync().then(accessOf),
  requestAccess: () => ExpoCamera.requestCameraPermissionsAsync().then(accessOf),
  deletePhoto: (uri) => new File(uri).delete(),
};
