import type { ReactElement } from 'react';

import { useSessionReview } from '@/hooks/progress/useSessionReview';
import type { SessionReview } from '@/utils/summary/sessionReview';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ErrorState, LoadingState } from '../ui/StateMessage';

interface SessionLoaderProps {
  sessionId: string;
  children: (review: SessionReview) => ReactElement;
}

/** Shows the loading and error states of a screen that presents one practice session. */
export function SessionLoader({ sessionId, children }: SessionLoaderProps): ReactElement {
  const review = useSessionReview(sessionId);
  if (review.status === 'loaded') {
    return review.value ? (
      children(review.value)
    ) : (
      <NotFoundScreen
        title="These results can’t be shown"
        message="This session’s record is missing or damaged. Your other sessions are not affected."
      />
    );
  }
  return (
    <Screen header={<ScreenHeader exitKind="close" />}>
      {review.status === 'loading' ? (
        <LoadingState label="Opening your results" />
      ) : (
        <ErrorState title="Couldn’t open these results" onRetry={review.retry} />
      )}
    </Screen>
  );
}
