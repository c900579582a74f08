import type { ReactElement } from 'react';

import { EmptyProgress } from '@/components/progress/EmptyProgress';
import { HistoryList } from '@/components/progress/HistoryList';
import { ProgressOverview } from '@/components/progress/ProgressOverview';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LoadingState } from '@/components/ui/StateMessage';
import { useRecentSessions } from '@/hooks/progress/useRecentSessions';
import { useSessionHistory } from '@/hooks/progress/useSessionHistory';
import { useStoredDrill } from '@/hooks/progress/useStoredDrill';
import { useCurrentDate } from '@/hooks/shell/useCurrentDate';
import { PROGRESS_DAY_COUNT } from '@/utils/progress/progressReport';
import { formatLocalDate } from '@/utils/time/localDate';

export default function ProgressScreen(): ReactElement {
  const today = formatLocalDate(useCurrentDate());
  const history = useSessionHistory();
  const recentSessions = useRecentSessions(today);
  const storedDrill = useStoredDrill(today);
  const header = (
    <ScreenHeader title="Your progress" subtitle={`Last ${PROGRESS_DAY_COUNT} days`} />
  );
  const hasHistory = history.sessions.length + history.unreadableCount > 0;

  function retryLoading(): void {
    history.retry();
    recentSessions.retry();
  }

  if (recentSessions.status === 'failed' || (!hasHistory && history.status === 'failed')) {
    return (
      <ErrorScreen
        header={header}
        title="Couldn’t open your progress"

        onRetry={retryLoading}
      />
    );
  }

  if (recentSessions.status === 'loading' || (!hasHistory && history.status === 'loading')) {
    return (
      <Screen header={header}>
        <LoadingState label="Reading your practice" />
      </Screen>
    );
  }

  if (!hasHistory) {
    return (
      <Screen header={header}>
        <EmptyProgress />
      </Screen>
    );
  }

  const { sessions, unreadableCount } = recentSessions.value;
  return (
    <Screen header={header} isScrollable={false} contentStyle={{ paddingHorizontal: 0 }}>
      <HistoryList history={history} today={today}>
        {sessions.length === 0 && unreadableCount > 0 ? (
          <Notice
            tone="error"
            message="Couldn’t read your recent practice."
            action={{ label: 'Try again', onPress: retryLoading }}
          />
        ) : (
          <ProgressOverview recentSessions={sessions} today={today} storedDrill={storedDrill} />
        )}
      </HistoryList>
    </Screen>
  );
}
