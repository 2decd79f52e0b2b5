import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from '@/components/ui/Dialog';
import { useAppNavigation } from '@/contexts/useAppNavigation';

/** Asks before the screen closes while hasUnsavedText. The screen renders discardDialog. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    /** Call after a successful save, before navigating away. */
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
