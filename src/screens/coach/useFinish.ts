import { useEffect } from 'react';
import type { StackProps } from '../../navigation/routes';
import type { Display } from '../../practice/display';

/** Leaves for the Summary, or goes back if there was no practice to log. */
export function useFinish(
  { isOver, hasBegun }: Display,
  logId: string,
  navigation: StackProps<'Coach'>['navigation'],
): void {
  useEffect(() => {
    if (isOver && hasBegun) {
      navigation.replace('Summary', { logId });
    } else if (isOver) {
      navigation.goBack();
    }
  }, [hasBegun, isOver, logId, navigation]);
}
