import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement } from 'react';

import { useSessionReview } from '@/hooks/progress/useSessionReview';
import { useGoBack } from '@/hooks/shell/useGoBack';
import type { SessionReview } from '@/utils/summary/sessionReview';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { LoadingState, StateMessage } from '../ui/StateMessage';

interface SessionLoaderProps {
  sessionId: string;
  children: (review: SessionReview) => ReactElement;
}

/** Shows the loading and error states of a screen that presents one practice session. */
export function SessionLoader({ sessionId, children }: SessionLoaderProps): ReactElement {
  const goBack = useGoBack();
  const review = useSessionReview(sessionId);
  if (review.status === 'loaded' && review.value) {
    return children(review.value);
  }
  return (
    <Screen header={<ScreenHeader exitKind="close" />}>
      {review.status === 'loading' && <LoadingState label="Opening your results" />}
      {review.status === 'failed' && (
        <StateMessage
          icon={FileQuestionMark}
          title="Couldn’t open these results"
          message="Your phone’s storage didn’t respond. Nothing has been lost."
        >
          <Button label="Try again" onPress={review.retry} />
        </StateMessage>
      )}
      {review.status === 'loaded' && (
        <StateMessage
          icon={FileQuestionMark}
          title="These results can’t be shown"
          message="This session’s record is missing or damaged. Your other sessions are not affected."
        >
          <Button label="Go back" onPress={goBack} />
        </StateMessage>
      )}
    </Screen>
  );
}
