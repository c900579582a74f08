import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LoadingState, StateMessage } from '@/components/ui/StateMessage';
import type { AsyncState } from '@/hooks/async/useAsyncValue';
import { useGoBack } from '@/hooks/shell/useGoBack';

interface ScoreUnavailableProps {
  /** "loaded" means that no score has the requested id. */
  status: AsyncState<null>['status'];
  onRetry: () => void;
}

export function ScoreUnavailable({ status, onRetry }: ScoreUnavailableProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader exitKind="close" />}>
      {status === 'loading' && <LoadingState label="Opening the music" />}
      {status === 'failed' && (
        <StateMessage
          icon={CircleAlert}
          title="Couldn’t open this piece"
          message="It is still saved on this phone, but could not be read just now."
        >
          <Button label="Try again" onPress={onRetry} />
        </StateMessage>
      )}
      {status === 'loaded' && (
        <StateMessage
          icon={FileMusic}
          title="This piece isn’t here"
          message="It may be an idea that was deleted, or a drill from another day."
        >
          <Button label="Go back" onPress={goBack} />
        </StateMessage>
      )}
    </Screen>
  );
}
