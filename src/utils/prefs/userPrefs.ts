import { boolean, number, object, type ObjectSchema, string } from 'yup';

import type { PlayerLevel } from '../course/types';
import { MAX_A4_HZ, MIN_A4_HZ } from '../music/limits';
import { DEFAULT_TUNING } from '../music/tuning';
import type { Tuning } from '../music/types';
import {
  DEFAULT_CONFIDENCE_THRESHOLD,
  MAX_CONFIDENCE_THRESHOLD,
  MIN_CONFIDENCE_THRESHOLD,
} from '../pitch/thresholds';

export interface UserPrefs extends Tuning {
  level: PlayerLevel;
  showNoteNames: boolean;
  fingerHelperDefault: boolean;
  confidenceThreshold: number;
  onboardingDone: boolean;
  /** Time of the last change after Onboarding; null until then, so that a backup takes precedence. */
  updatedAt: string | null;
}

export const DEFAULT_PREFS: UserPrefs = {
  ...DEFAULT_TUNING,
  level: 'new',
  showNoteNames: false,
  fingerHelperDefault: true,
  confidenceThreshold: DEFAULT_CONFIDENCE_THRESHOLD,
  onboardingDone: false,
  updatedAt: null,
};

const A4_MESSAGE = `Enter a whole number from ${MIN_A4_HZ} to ${MAX_A4_HZ}.`;

/** The rule for both the reference pitch field and the stored record. */
export const a4HzSchema = number()
  .typeError(A4_MESSAGE)
  .required(A4_MESSAGE)
  .integer(A4_MESSAGE)
  .min(MIN_A4_HZ, A4_MESSAGE)
  .max(MAX_A4_HZ, A4_MESSAGE);

export const userPrefsSchema: ObjectSchema<UserPrefs> = object({
  a4Hz: a4HzSchema,
  temperament: string().oneOf(['equal', 'pureFifths']).required(),
  level: string().oneOf(['new', 'returning', 'experienced']).required(),
  showNoteNames: boolean().required(),
  fingerHelperDefault: boolean().required(),
  confidenceThreshold: number()
    .min(MIN_CONFIDENCE_THRESHOLD)
    .max(MAX_CONFIDENCE_THRESHOLD)
    .required(),
  onboardingDone: boolean().required(),
  updatedAt: string().nullable().defined(),
});
