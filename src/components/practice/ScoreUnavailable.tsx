import type { ReactElement } from 'react';

import type { AsyncState } from '@/hooks/async/useAsyncValue';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ErrorState, LoadingState } from '../ui/StateMessage';

interface ScoreUnavailableProps {
  /** "loaded" means that no score has the requested id. */
  status: AsyncState<null>['status'];
  onRetry: () => void;
}

export function ScoreUnavailable({ status, onRetry }: ScoreUnavailableProps): ReactElement {
  if (status === 'loaded') {
    return (
      <NotFoundScreen
        title="This piece isn’t here"
        message="It may be an idea that was deleted, or a drill from another day."
      />
    );
  }
  return (
    <Screen header={<ScreenHeader exitKind="close" />}>
      {status === 'loading' ? (
        <LoadingState label="Opening the music" />
      ) : (
        <ErrorState title="Couldn’t open this piece" onRetry={onRetry} />
      )}
    </Screen>
  );
}
