import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedWork: boolean;
  /** Says what would be lost. */
  message: string;
}

/** Asks before the screen is left by its close button, a back gesture or Android's back button. */
export function DiscardGuard({ hasUnsavedWork, message }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
