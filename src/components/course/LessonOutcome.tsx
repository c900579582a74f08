import type { ReactElement } from 'react';

import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import type { SessionSummary } from '@/utils/assessment/types';

import { LessonProgressCard } from './LessonProgressCard';

/** What a practice session means for its lesson. Renders nothing for any other score. */
export function LessonOutcome({ session }: { session: SessionSummary }): ReactElement | null {
  const lesson = findLessonByScoreId(session.scoreId);
  return lesson && <LessonProgressCard lesson={lesson} attemptScore={session.exerciseScore} />;
}
