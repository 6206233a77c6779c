import { useCallback, useEffect, useState } from 'react';
import type { CameraFault } from '../../services/camera';
import { useServices } from '../../services/services';

export type CameraProblem = 'permission' | Exclude<CameraFault, 'interrupted'>;

/** Gets the camera's permission and the model, and keeps track of losing either. */
export function useCameraAccess() {
  const { camera, onForegroundChange } = useServices();
  const [granted, setGranted] = useState<boolean | null>(null);
  const [loaded, setLoaded] = useState(false);
  const [fault, setFault] = useState<CameraProblem | null>(null);

  const retry = useCallback(() => {
    setFault(null);
    setLoaded(false);
    camera.detector.load().then(
      () => setLoaded(true),
      () => setFault('detection'),
    );
  }, [camera]);

  useEffect(() => {
    void camera.permission.request().then(setGranted);
    retry();
  }, [camera, retry]);

  // The prompt itself takes the foreground, and its own answer is the one to trust.
  const answered = granted !== null;
  useEffect(
    () =>
      onForegroundChange((inForeground) => {
        if (inForeground && answered) {
          void camera.permission.isGranted().then(setGranted);
        }
      }),
    [answered, camera, onForegroundChange],
  );

  const reportFault = useCallback(
    async (reported: CameraFault) => {
      const stillGranted = await camera.permission.isGranted();
      setGranted(stillGranted);
      if (stillGranted && reported !== 'interrupted') {
        setFault(reported);
      }
    },
    [camera],
  );

  const problem = granted === false ? 'permission' : fault;
  return { problem, isReady: answered && loaded && !problem, retry, reportFault };
}
