import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

interface Options {
  changed: boolean;
  /** While given, going back calls this instead of leaving. */
  closeInstead: (() => void) | null;
}

/** Catches the back button, Android's Back and iOS's swipe, and returns a dialog's props. */
export function useLeaveGuard({ changed, closeInstead }: Options) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(changed || closeInstead !== null, ({ data: { action } }) => {
    if (action.type === 'POP_TO') {
      // Only Save and Delete leave this way.
      navigation.dispatch(action);
    } else if (closeInstead) {
      closeInstead();
    } else {
      setHeldAction(action);
    }
  });

  return {
    visible: heldAction !== null,
    onConfirm: () => heldAction && navigation.dispatch(heldAction),
    onCancel: () => setHeldAction(null),
  };
}
