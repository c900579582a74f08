import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProGate } from '@/components/access/ProGate';
import { LessonOrderGate } from '@/components/course/LessonOrderGate';
import { PracticeView } from '@/components/practice/PracticeView';
import { ScoreUnavailable } from '@/components/practice/ScoreUnavailable';
import { useScore } from '@/hooks/scores/useScore';
import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import { parsePracticeOptions, type PracticeParameters } from '@/utils/practice/practiceOptions';

export default function PracticeScreen(): ReactElement {
  const { scoreId, ...parameters } = useLocalSearchParams<
    PracticeParameters & { scoreId: string }
  >();
  const score = useScore(scoreId);

  if (score.status !== 'loaded' || score.value === null) {
    return <ScoreUnavailable status={score.status} onRetry={score.retry} />;
  }
  return (
    <ProGate tier={score.value.tier}>
      <LessonOrderGate lesson={findLessonByScoreId(scoreId)}>
        <PracticeView
          key={scoreId}
          score={score.value}
          options={parsePracticeOptions(parameters)}
        />
      </LessonOrderGate>
    </ProGate>
  );
}
