import { useCallback, useEffect, useState } from 'react';
import type { CameraFault } from '../../services/camera';
import { useServices } from '../../services/services';
import { useModel } from './useModel';

export type CameraProblem = 'permission' | Exclude<CameraFault, 'interrupted'>;

/** Gets the camera's permission and the model, and keeps track of losing either. */
export function useCameraAccess() {
  const { camera, onForegroundChange } = useServices();
  const [granted, setGranted] = useState<boolean | null>(null);
  const [fault, setFault] = useState<CameraProblem | null>(null);
  const { model, reload } = useModel();

  useEffect(() => {
    void camera.permission.request().then(setGranted);
  }, [camera]);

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

  function retry() {
    setFault(null);
    reload();
  }

  const failure = model === 'failed' ? 'detection' : fault;
  const problem = granted === false ? 'permission' : failure;
  const isReady = answered && model === 'ready' && !problem;
  return { problem, isReady, retry, reportFault };
}
