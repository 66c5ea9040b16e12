import { Viewfinder } from '../../device/Viewfinder';
import { useSignal } from '../../hooks/useSignal';
import type { Shutter, ViewfinderProps } from '../../services/scan/camera';
import { choosePicture, hasWebcam, picture } from './camera';

export function PreviewViewfinder(props: ViewfinderProps) {
  const chosen = useSignal(picture);
  const isLive = useSignal(hasWebcam) && !chosen;

  // In a browser the camera says that it is ready before its first frame.
  function readyAtFirstFrame(shutter: Shutter) {
    document.querySelector('video')?.requestVideoFrameCallback(() => props.onReady(shutter));
  }

  return (
    <div className="viewfinder">
      {isLive && <Viewfinder {...props} onReady={readyAtFirstFrame} />}
      {chosen && (
        <img
          alt=""
          src={chosen}
          onLoad={() => props.onReady({ takePhoto: async () => chosen })}
          onError={() => picture.set(null)}
        />
      )}
      <button onClick={choosePicture}>Preview: use a picture file</button>
    </div>
  );
}
