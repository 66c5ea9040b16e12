import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../context/adapters';
import { useServices } from '../context/services';
import type { CameraAccess, Shutter } from '../services/scan/camera';
import type { Reading } from '../services/scan/scanner';

type Stage = { name: 'aiming' | 'reading' | 'failed' } | { name: 'read'; reading: Reading };

export function useScan() {
  const { system } = useAdapters();
  const { scanner } = useServices();
  const [access, setAccess] = useState<CameraAccess>();
  const [wasAsked, setAsked] = useState(false);
  const [stage, setStage] = useState<Stage>({ name: 'aiming' });

  const fail = useCallback(
    (error: unknown) => {
      system.logError(error);
      setStage({ name: 'failed' });
    },
    [system],
  );

  const ask = useCallback(
    () =>
      scanner
        .requestAccess()
        .then(setAccess, fail)
        .finally(() => setAsked(true)),
    [scanner, fail],
  );

  useEffect(() => {
    scanner.access().then((current) => {
      setAccess(current);
      if (current === 'askable') void ask();
    }, fail);
    // The user may be coming back from allowing it in the phone's settings.
    return system.onPresence((presence) => {
      if (presence === 'active') scanner.access().then(setAccess, fail);
    });
  }, [scanner, system, ask, fail]);

  return {
    /** `askable` only while the system's prompt is up; Android still says so after a first refusal. */
    access: access === 'askable' && wasAsked ? 'denied' : access,
    stage,
    fail,
    retake() {
      setStage({ name: 'aiming' });
      if (access !== 'granted') void ask();
    },
    shoot({ takePhoto }: Shutter) {
      setStage({ name: 'reading' });
      takePhoto()
        .then(scanner.read)
        .then((reading) => setStage({ name: 'read', reading }), fail);
    },
  };
}
