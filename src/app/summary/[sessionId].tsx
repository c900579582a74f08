import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/summary/SessionLoader';
import { SessionSummary } from '@/components/summary/SessionSummary';

export default function SummaryScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <SessionLoader sessionId={sessionId}>
      {(review) => <SessionSummary review={review} />}
    </SessionLoader>
  );
}
