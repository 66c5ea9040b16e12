import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../services/scan/camera';

export function Viewfinder({ torch, onReady, onFailure }: ViewfinderProps) {
  const view = useRef<CameraView>(null);

  async function takePhoto() {
    const photo = await view.current?.takePictureAsync({ quality: 0.9, shutterSound: false });
    if (!photo) throw new Error('The camera gave no photo');
    return photo.uri;
  }

  // `autofocus` stays unset: "on" focuses once and then locks.
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => onReady({ takePhoto })}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
