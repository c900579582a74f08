import { type ReactElement, useState } from 'react';

import { getAnswerFeedback } from '@/utils/course/stepFeedback';
import type { LessonStep, StepQuestion } from '@/utils/course/types';

import { ChoiceList } from './ChoiceList';
import { FeedbackCard } from './FeedbackCard';
import type { Pagination } from './LessonPage';
import { StaffCard } from './StaffCard';
import { StepPage } from './StepPage';

interface QuestionPageProps {
  step: LessonStep;
  question: StepQuestion;
  pagination: Pagination;
}

/** A tap-to-answer step. Its staff has no finger numbers or note names, which would answer it. */
export function QuestionPage({ step, question, pagination }: QuestionPageProps): ReactElement {
  const [selectedChoice, setSelectedChoice] = useState<string | null>(null);
  const { example } = step;

  return (
    <StepPage
      step={step}
      pagination={pagination}
      isAwaitingAnswer={selectedChoice !== question.answer}
      controls={
        selectedChoice !== null && (
          <FeedbackCard feedback={getAnswerFeedback(question, selectedChoice)} shouldAnnounce />
        )
      }
    >
      {example && (
        <StaffCard
          score={example.score}
          highlightedNoteIndex={example.focusNoteIndex}
          showBows={example.showsBowSigns}
          showFingers={false}
          accessibilityLabel={example.description}
          isLarge
        />
      )}
      <ChoiceList
        question={question}
        selectedChoice={selectedChoice}
        onSelect={setSelectedChoice}
      />
    </StepPage>
  );
}
