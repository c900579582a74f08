import { array, boolean, type InferType, number, object, string } from 'yup';

import {
  BOW_SECTIONS,
  BOW_SPEEDS,
  CONTACT_POINTS,
  ILLUSTRATION_NAMES,
  STROKE_DIRECTIONS,
} from '@/utils/course/types';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/utils/music/limits';
import { STRING_NAMES } from '@/utils/music/tuning';

const MIN_STEP_COUNT = 3;
const MAX_STEP_COUNT = 6;
/** About eight lines on a phone, which leaves room for the step's picture. */
const MAX_TEXT_LENGTH = 300;

const textSchema = string().required().max(MAX_TEXT_LENGTH);

const exampleSchema = object({
  abc: string().required(),
  clef: string().oneOf(['bass', 'tenor']).default('bass'),
  key: string().default('C'),
  meter: string().default('4/4'),
  tempo: number().integer().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM).default(66),
  focus: number().integer().min(1),
  description: string().max(MAX_TEXT_LENGTH),
  show: array(string().required().oneOf(['staff', 'fingerboard']))
    .min(1)
    .default(['staff']),
}).exact();

const bowSchema = object({
  string: string().required().oneOf(STRING_NAMES),
  direction: string().required().oneOf(STROKE_DIRECTIONS),
  contactPoint: string().oneOf(CONTACT_POINTS).default('middle'),
  speed: string().oneOf(BOW_SPEEDS).default('medium'),
  section: string().oneOf(BOW_SECTIONS).default('whole'),
}).exact();

const questionSchema = object({
  choices: array(string().required()).required().min(2).max(4),
  answer: string().required(),
  hint: textSchema,
  explanation: textSchema,
})
  .exact()
  .test({
    name: 'answer-in-choices',
    message: '${path}.answer must be one of its choices',
    skipAbsent: true,
    test: ({ choices, answer }) => choices?.includes(answer),
  });

const stepSchema = object({
  title: string().required(),
  text: textSchema,
  teaches: array(string().required()).default([]),
  illustration: string().oneOf(ILLUSTRATION_NAMES),
  bow: bowSchema.optional().default(undefined),
  example: exampleSchema.optional().default(undefined),
  question: questionSchema.optional().default(undefined),
  selfCheck: array(textSchema).min(1),
  hasTunerLink: boolean(),
})
  .exact()
  .test({
    name: 'question-example-described',
    message: '${path}.example.description is required in a step with a question',
    test: ({ question, example }) => !question || !example || example.description !== undefined,
  });

export const lessonSchema = object({
  title: string().required(),
  durationMin: number().required().integer().positive(),
  steps: array(stepSchema).required().min(MIN_STEP_COUNT).max(MAX_STEP_COUNT),
  exercise: object({ score: string().required(), text: textSchema }).exact(),
}).exact();

const unitSchema = object({
  id: string().required(),
  title: string().required(),
  description: textSchema,
  tier: string()
    .required()
    .oneOf(['free', 'pro'] as const),
  showsBowSigns: boolean().default(true),
  usesSustainedRule: boolean().default(false),
  lessons: array(string().required()).required().min(1),
}).exact();

export const courseSchema = array(unitSchema).required().min(1);

export type ExampleSource = InferType<typeof exampleSchema>;
export type StepSource = InferType<typeof stepSchema>;
export type UnitSource = InferType<typeof unitSchema>;
