import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useNotePlayback } from '@/hooks/audio/useNotePlayback';
import { loadExerciseScore } from '@/services/catalog/lessonCatalog';
import type { LessonEntry } from '@/utils/course/types';

import { OutputBusyNotice } from '../audio/OutputBusyNotice';
import { PlaybackButton } from '../audio/PlaybackButton';
import { LessonProgressCard } from '../course/LessonProgressCard';
import { Button } from '../ui/Button';
import { LessonPage, type Pagination } from './LessonPage';
import { StaffCard } from './StaffCard';
import { TunerLink } from './TunerLink';

interface ExercisePageProps {
  lesson: LessonEntry;
  pagination: Pagination;
}

/** The last page of a lesson: a preview of the exercise, and the way into Practice. */
export function ExercisePage({ lesson, pagination }: ExercisePageProps): ReactElement {
  const router = useRouter();
  const { isPlaying, isOutputBusy, noteIndex, play, stop } = useNotePlayback();
  const score = loadExerciseScore(lesson);

  return (
    <LessonPage
      title={score.title}
      text={lesson.exerciseText}
      pagination={pagination}
      controls={
        <>
          {isOutputBusy && <OutputBusyNotice />}
          <PlaybackButton isPlaying={isPlaying} onPress={isPlaying ? stop : () => play(score)} />
        </>
      }
      primaryButton={
        <Button label="Start exercise" onPress={() => router.replace(`/practice/${score.id}`)} />
      }
    >
      <LessonProgressCard lesson={lesson} />
      <StaffCard score={score} highlightedNoteIndex={noteIndex} />
      <TunerLink />
    </LessonPage>
  );
}
