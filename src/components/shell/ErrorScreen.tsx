import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <StateMessage icon={CircleAlert} title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Endpin couldn’t show that screen. Your saved progress and ideas are safe."
      onRetry={retry}
    />
  );
}
