import { useRouter } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import { type ReactElement, useMemo } from 'react';

import { useCurrentDate } from '@/hooks/shell/useCurrentDate';
import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import { type FaultGroup, listFaultGroups } from '@/utils/summary/faultGroups';
import { composeHeadline } from '@/utils/summary/headline';
import { type PracticeLoop, selectPracticeLoop } from '@/utils/summary/practiceLoop';
import type { SessionReview } from '@/utils/summary/sessionReview';
import { formatSessionCaption, joinNoteNames } from '@/utils/summary/text';

import { LessonProgressCard } from '../course/LessonProgressCard';
import { DrillComparison } from '../progress/DrillComparison';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AccuracyCards } from './AccuracyCards';
import { MAIN_FAULT_COUNT, NotesToRepeat } from './NotesToRepeat';
import { SummaryActions } from './SummaryActions';
import { SummaryNotices } from './SummaryNotices';

export function SessionSummary({ review }: { review: SessionReview }): ReactElement {
  const router = useRouter();
  const now = useCurrentDate();
  const { session, score, scoreStatus } = review;
  const groups = useMemo(() => listFaultGroups(review), [review]);
  const lesson = findLessonByScoreId(session.scoreId);
  const canLoop = score !== null && groups.length > 0;

  function openPractice(loop: Partial<PracticeLoop>): void {
    router.replace({
      pathname: '/practice/[scoreId]',
      params: { scoreId: session.scoreId, ...loop },
    });
  }

  function loopFaults(loopedGroups: readonly FaultGroup[]): void {
    const results = loopedGroups.flatMap((group) => group.results);
    openPractice(selectPracticeLoop(results, session.tempo));
  }

  const header = (
    <ScreenHeader
      exitKind="close"
      title={session.scoreTitle}
      subtitle={formatSessionCaption(session, now)}
    />
  );
  const footer = scoreStatus !== 'deleted' && (
    <SummaryActions
      lesson={lesson}
      onPlayAgain={() => openPractice({ tempo: session.tempo })}
      onLoopFaults={canLoop ? () => loopFaults(groups.slice(0, MAIN_FAULT_COUNT)) : undefined}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText variant="headline" role="heading">
        {joinNoteNames(composeHeadline(review, groups))}
      </AppText>
      <AccuracyCards session={session} />
      {lesson && (
        <LessonProgressCard
          lesson={lesson}
          attemptScore={session.exerciseScore}
          hasNextButton={false}
        />
      )}
      <SummaryNotices
        review={review}
        groups={groups}
        onTempoPress={(tempo) => openPractice({ tempo })}
      />
      <DrillComparison session={session} />
      {groups.length > 0 && (
        <NotesToRepeat
          review={review}
          groups={groups}
          onGroupPress={(group) => loopFaults([group])}
        />
      )}
      {score && session.noteResults.length > 0 && <ScoreReviewLink sessionId={session.id} />}
    </Screen>
  );
}

function ScoreReviewLink({ sessionId }: { sessionId: string }): ReactElement {
  const router = useRouter();
  return (
    <ListCard>
      <ListRow
        title="See your notes on the score"
        subtitle="Tap any note for its pitch and timing"
        leading={<IconBadge icon={Music} size={36} />}
        onPress={() => router.navigate(`/review/${sessionId}`)}
      />
    </ListCard>
  );
}
