import type { Adapters } from '../adapters';

/** Notices when the user is at a picker, share sheet or prompt that the app opened, which is not leaving it. */
export function trackErrands(phone: Adapters): { adapters: Adapters; isOnErrand: () => boolean } {
  const { files, camera, scheduler } = phone;
  let underWay = 0;

  const errand =
    <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
    (...args: Args) => {
      underWay++;
      return call(...args).finally(() => underWay--);
    };

  return {
    isOnErrand: () => underWay > 0,
    adapters: {
      ...phone,
      files: { ...files, save: errand(files.save), share: errand(files.share), pick: errand(files.pick) },
      camera: { ...camera, requestAccess: errand(camera.requestAccess) },
      scheduler: { ...scheduler, requestPermission: errand(scheduler.requestPermission) },
    },
  };
}
