import type { Score, StringName, Tier } from '../music/types';

export type PlayerLevel = 'new' | 'returning' | 'experienced';

export interface LessonProgress {
  lessonId: string;
  status: 'notStarted' | 'inProgress' | 'completed';
  /** Highest exercise score, in [0, 1]; null until an attempt qualifies for a score. */
  bestScore: number | null;
  /** The page last shown: a step's index, or the step count for the exercise. */
  pageIndex?: number;
  /** Count of attempts that reached the end of the exercise, scored or not. */
  attemptCount: number;
  /** True once the exercise has run to its end without the microphone. */
  hasReadThrough: boolean;
  /** True after "Move on for now", until the lesson is completed. */
  isDeferred: boolean;
  /** ISO 8601 timestamp. */
  updatedAt: string;
}

export type ProgressByLessonId = Readonly<Record<string, LessonProgress | undefined>>;

/** `locked` means that an earlier lesson comes first. */
export type LessonStatus = 'locked' | 'available' | 'proLocked' | 'completed';

export interface Unit {
  id: string;
  /** 1-based position in the course. */
  order: number;
  title: string;
  description: string;
  tier: Tier;
}

/** What a list needs to know about a lesson, without its steps. */
export interface LessonEntry {
  id: string;
  unitId: string;
  /** 1-based position in the whole course. */
  order: number;
  /** 1-based position in the unit. */
  numberInUnit: number;
  title: string;
  durationMin: number;
  exerciseScoreId: string;
  /** What to attend to in the exercise, shown on the last page of the lesson. */
  exerciseText: string;
  /** True when a note must be held in tune for most of its length to count as in tune. */
  usesSustainedRule: boolean;
  tier: Tier;
}

export interface Lesson extends LessonEntry {
  steps: LessonStep[];
}

export interface LessonStep {
  title: string;
  text: string;
  /** Concepts that this step introduces, such as "finger:3" or "meter:3/4". */
  teaches: string[];
  illustration?: IllustrationName;
  bow?: BowStroke;
  example?: StepExample;
  question?: StepQuestion;
  /** Points that the microphone cannot verify, for the player to check by eye and touch. */
  selfCheck?: string[];
  hasTunerLink?: boolean;
}

export const ILLUSTRATION_NAMES = [
  'celloParts',
  'posture',
  'endpin',
  'bowParts',
  'bowHold',
  'leftHand',
  'neckHeel',
  'stringLevels',
  'pegbox',
  'tailpiece',
] as const;
export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

export const STROKE_DIRECTIONS = ['down', 'up', 'both'] as const;
export const CONTACT_POINTS = ['fingerboard', 'middle', 'bridge'] as const;
export const BOW_SPEEDS = ['slow', 'medium', 'fast'] as const;
export const BOW_SECTIONS = ['whole', 'lowerHalf', 'middle', 'upperHalf'] as const;

/** The stroke that the animated bow diagram shows. */
export interface BowStroke {
  string: StringName;
  direction: (typeof STROKE_DIRECTIONS)[number];
  contactPoint: (typeof CONTACT_POINTS)[number];
  speed: (typeof BOW_SPEEDS)[number];
  /** The part of the bow hair in use. */
  section: (typeof BOW_SECTIONS)[number];
}

export interface StepExample {
  score: Score;
  /** Read out in place of the note names, which would answer a question. */
  description?: string;
  /** Index of the note that is highlighted while nothing plays; null highlights none. */
  focusNoteIndex: number | null;
  showsStaff: boolean;
  showsFingerboard: boolean;
  showsBowSigns: boolean;
}

export interface StepQuestion {
  choices: string[];
  /** The correct member of `choices`. */
  answer: string;
  /** Shown after a wrong choice. */
  hint: string;
  /** Shown after the correct choice. */
  explanation: string;
}
