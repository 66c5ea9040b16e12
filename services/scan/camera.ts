export type CameraAccess = 'granted' | 'askable' | 'denied';

export interface Camera {
  access: () => Promise<CameraAccess>;
  requestAccess: () => Promise<CameraAccess>;
  deletePhoto: (uri: string) => void;
}

/** Recognises the text in a photo, on the device. */
export interface DateReader {
  read: (imageUri: string) => Promise<string>;
}

export interface Shutter {
  /** Resolves to the photo's URI. */
  takePhoto: () => Promise<string>;
}

/** For the live camera view, which fills its parent. */
export interface ViewfinderProps {
  torch: boolean;
  onReady: (shutter: Shutter) => void;
  onFailure: (error: unknown) => void;
}
