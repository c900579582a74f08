import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProGate } from '@/components/access/ProGate';
import { ScoreReview } from '@/components/summary/ScoreReview';
import { SessionLoader } from '@/components/summary/SessionLoader';

export default function ReviewScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <SessionLoader sessionId={sessionId}>
      {(review) =>
        review.score && review.session.noteResults.length > 0 ? (
          <ProGate tier={review.score.tier}>
            <ScoreReview review={review} score={review.score} />
          </ProGate>
        ) : (
          <Redirect href={`/summary/${sessionId}`} />
        )
      }
    </SessionLoader>
  );
}
