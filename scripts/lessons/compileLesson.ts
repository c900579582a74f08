import { parse } from 'yaml';

import type { Lesson, LessonStep, StepExample } from '@/utils/course/types';
import { parseTimeSig } from '@/utils/music/bars';

import { compileAbc } from '../content/compileAbc';
import { type ExampleSource, lessonSchema, type StepSource, type UnitSource } from './lessonSchema';
import { prefixErrors } from './prefixErrors';

interface LessonContext {
  id: string;
  /** 1-based position in the whole course. */
  order: number;
  unit: UnitSource;
}

/** Validates the YAML of one lesson and compiles its examples. Throws on the first fault. */
export function compileLesson(yaml: string, { id, order, unit }: LessonContext): Lesson {
  const { title, durationMin, steps, exercise } = lessonSchema.validateSync(parse(yaml));
  return {
    id,
    unitId: unit.id,
    order,
    numberInUnit: unit.lessons.indexOf(id) + 1,
    title,
    durationMin,
    steps: steps.map((step, stepIndex) =>
      prefixErrors(`steps[${stepIndex}]`, () => compileStep(step, `${id}-${stepIndex}`, unit)),
    ),
    exerciseScoreId: exercise.score,
    exerciseText: exercise.text,
    usesSustainedRule: unit.usesSustainedRule,
    tier: unit.tier,
  };
}

function compileStep(step: StepSource, scoreId: string, unit: UnitSource): LessonStep {
  return { ...step, example: step.example && compileExample(step.example, scoreId, unit) };
}

function compileExample(example: ExampleSource, scoreId: string, unit: UnitSource): StepExample {
  const score = compileAbc(formatExampleAbc(example), { id: scoreId, isExcerpt: true });
  const { description, focus, show } = example;
  if (focus !== undefined && focus > score.notes.length) {
    throw new RangeError(`focus must be in [1, ${score.notes.length}], got ${focus}`);
  }
  return {
    score,
    description,
    focusNoteIndex: focus === undefined ? null : focus - 1,
    showsStaff: show.includes('staff'),
    showsFingerboard: show.includes('fingerboard'),
    showsBowSigns: unit.showsBowSigns,
  };
}

function formatExampleAbc({ abc, clef, key, meter, tempo }: ExampleSource): string {
  const beat = parseTimeSig(meter).denominator === 8 ? '3/8' : '1/4';
  return [`M:${meter}`, 'L:1/4', `Q:${beat}=${tempo}`, `K:${key} clef=${clef}`, abc].join('\n');
}
