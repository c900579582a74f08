import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../ui/Screen';
import { ErrorState, type ErrorStateProps } from '../ui/StateMessage';

interface ErrorScreenProps extends ErrorStateProps {
  header?: ReactNode;
}

export function ErrorScreen({ header, ...stateProps }: ErrorScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <ErrorState {...stateProps} />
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
