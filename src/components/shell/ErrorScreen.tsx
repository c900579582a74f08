import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

interface ErrorScreenProps {
  header?: ReactNode;
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ header, title, message, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <Screen header={header}>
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
