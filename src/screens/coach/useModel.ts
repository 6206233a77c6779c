import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';

/** Many times what a slow phone needs. */
const LOAD_WITHIN_MS = 15_000;

/** Loads the pose model. One that is overdue has failed, unless it arrives after all. */
export function useModel() {
  const { detector } = useServices().camera;
  const [model, setModel] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const deadline = setTimeout(() => settle('failed'), LOAD_WITHIN_MS);
    function settle(outcome: typeof model) {
      clearTimeout(deadline);
      if (isCurrent) {
        setModel(outcome);
      }
    }
    detector.load().then(
      () => settle('ready'),
      () => settle('failed'),
    );
    return () => {
      isCurrent = false;
      clearTimeout(deadline);
    };
  }, [attempt, detector]);

  function reload() {
    setModel('loading');
    setAttempt(attempt + 1);
  }

  return { model, reload };
}
