import { useEffect, useEffectEvent } from 'react';

/** A camera whose photos all read as one fixed text, or fail to read if `printed` is an Error. */
export function createCamera() {
  const camera = {
    permission: 'granted',
    answerToPrompt: 'granted',
    isBroken: false,
    printed: '',
    photos: new Set(),

    access: async () => camera.permission,
    requestAccess: async () => (camera.permission = camera.answerToPrompt),
    deletePhoto: (uri) => camera.photos.delete(uri),

    dateReader: {
      async read(uri) {
        if (!camera.photos.has(uri) || camera.printed instanceof Error) throw new Error('Recognition failed');
        return camera.printed;
      },
    },

    Viewfinder({ onReady, onFailure }) {
      const start = useEffectEvent(() =>
        camera.isBroken ? onFailure(new Error('The camera is in use')) : onReady({ takePhoto }),
      );
      useEffect(() => void start(), []);
      return null;
    },
  };

  async function takePhoto() {
    camera.photos.add('file:///photo.jpg');
    return 'file:///photo.jpg';
  }

  return camera;
}
