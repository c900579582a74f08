import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { SessionSummary } from '@/utils/assessment/types';
import { describeSessionResult, describeSessionTime } from '@/utils/progress/progressText';

import { KeyTile } from '../ui/KeyTile';
import { ListRow } from '../ui/ListRow';

interface SessionRowProps {
  session: SessionSummary;
  /** YYYY-MM-DD. */
  today: string;
}

export function SessionRow({ session, today }: SessionRowProps): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      leading={<KeyTile keySig={session.keySig} />}
      title={session.scoreTitle}
      subtitle={`${describeSessionTime(session, today)}\n${describeSessionResult(session)}`}
      onPress={() =>
        router.navigate({ pathname: '/summary/[sessionId]', params: { sessionId: session.id } })
      }
    />
  );
}
