import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

interface LeaveGuard {
  /** The screen must render it. */
  discardSheet: ReactElement | null;
  /** Call it after a save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before Back, the iOS swipe or the Android button removes a screen while `hasChanges` is true. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardSheet: blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    allowLeaving() {
      isAllowedRef.current = true;
    },
  };
}
