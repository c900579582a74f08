import type { ReactElement, ReactNode } from 'react';

import type { LessonStep } from '@/utils/course/types';

import { Button } from '../ui/Button';
import { BowDiagram } from './BowDiagram';
import { IllustrationCard } from './IllustrationCard';
import { LessonPage, type Pagination } from './LessonPage';
import { SelfCheckCard } from './SelfCheckCard';
import { TunerLink } from './TunerLink';

interface StepPageProps {
  step: LessonStep;
  pagination: Pagination;
  /** Turns "Next" into a secondary "Skip question". */
  isAwaitingAnswer?: boolean;
  controls?: ReactNode;
  /** The step's example or question. */
  children?: ReactNode;
}

export function StepPage({
  step,
  pagination,
  isAwaitingAnswer = false,
  controls,
  children,
}: StepPageProps): ReactElement {
  const nextButton = (
    <Button
      label={isAwaitingAnswer ? 'Skip question' : 'Next'}
      variant={isAwaitingAnswer ? 'secondary' : 'primary'}
      onPress={() => pagination.setPageIndex(pagination.pageIndex + 1)}
    />
  );

  return (
    <LessonPage
      title={step.title}
      text={step.text}
      pagination={pagination}
      primaryButton={nextButton}
      controls={controls}
    >
      {children}
      {step.illustration && <IllustrationCard name={step.illustration} />}
      {step.bow && <BowDiagram stroke={step.bow} />}
      {step.hasTunerLink && <TunerLink />}
      {step.selfCheck && <SelfCheckCard statements={step.selfCheck} />}
    </LessonPage>
  );
}
