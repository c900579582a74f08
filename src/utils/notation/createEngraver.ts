import { findPartitionIndex } from '../math/search';
import { clampValue } from '../math/statistics';
import type { Score } from '../music/types';
import { drawSystem } from './drawing/drawSystem';
import { createSystemPlanner } from './layout/createSystemPlanner';
import type { SystemPlan } from './layout/types';
import type { EngravedSystem, NotationOptions } from './types';

export const DEFAULT_NOTATION_OPTIONS: NotationOptions = {
  showFingers: true,
  showBows: true,
  showNoteNames: false,
  showBarNumbers: true,
  hasVerdictRow: true,
  magnification: 1,
};

/** How many line breaks a view asks for at a time: more than a tablet's screen holds. */
export const SYSTEM_BATCH_SIZE = 12;

/** In staff units: the header and two bars of quarter notes, or one bar of sixteenths. */
const PREFERRED_SYSTEM_WIDTH = 375;

/** In points per staff unit. Between these limits every screen breaks its lines alike. */
const MIN_SCALE = 0.78;
const MAX_SCALE = 1.1;

/** Several screens. It keeps the memory for path data constant through a long score. */
const MAX_CACHED_SYSTEM_COUNT = 32;

export interface Engraver {
  /** Breaks lines until there are `maxCount` systems or the score ends, and returns the count. */
  countSystems(maxCount: number): number;
  hasSystem(systemIndex: number): boolean;
  /** Returns the index of the system in which a note starts. */
  findSystemIndex(noteIndex: number): number;
  /** Draws a system on first use. */
  getSystem(systemIndex: number): EngravedSystem;
}

/** Lays out `score` lazily: nothing is computed past the last system that was asked for. */
export function createEngraver(
  score: Score,
  widthPoints: number,
  options: NotationOptions = DEFAULT_NOTATION_OPTIONS,
): Engraver {
  const scale =
    options.magnification * clampValue(widthPoints / PREFERRED_SYSTEM_WIDTH, MIN_SCALE, MAX_SCALE);
  const planNextSystem = createSystemPlanner(score, widthPoints / scale, options);
  const plans: SystemPlan[] = [];
  const systemCache = new Map<number, EngravedSystem>();

  function planUntil(isComplete: (lastPlan: SystemPlan) => boolean): void {
    while (plans.length === 0 || !isComplete(plans[plans.length - 1])) {
      const plan = planNextSystem();
      if (plan === null) {
        return;
      }
      plans.push(plan);
    }
  }

  function hasSystem(systemIndex: number): boolean {
    planUntil((lastPlan) => lastPlan.index >= systemIndex);
    return systemIndex in plans;
  }

  return {
    hasSystem,
    countSystems(maxCount) {
      planUntil(() => plans.length >= maxCount);
      return Math.min(plans.length, maxCount);
    },
    findSystemIndex(noteIndex) {
      planUntil((lastPlan) => lastPlan.endNoteIndex > noteIndex);
      const systemIndex = findPartitionIndex(plans, (plan) => plan.endNoteIndex <= noteIndex);
      return Math.min(systemIndex, plans.length - 1);
    },
    getSystem(systemIndex) {
      if (!hasSystem(systemIndex)) {
        throw new RangeError(`systemIndex must be in [0, ${plans.length - 1}], got ${systemIndex}`);
      }
      const system =
        systemCache.get(systemIndex) ?? drawSystem(plans[systemIndex], widthPoints, options);
      systemCache.set(systemIndex, system);
      if (systemCache.size > MAX_CACHED_SYSTEM_COUNT) {
        const [oldestIndex] = systemCache.keys();
        systemCache.delete(oldestIndex);
      }
      return system;
    },
  };
}

/** Draws every system at once; for short scores. */
export function engraveScore(
  score: Score,
  widthPoints: number,
  options?: NotationOptions,
): EngravedSystem[] {
  const engraver = createEngraver(score, widthPoints, options);
  return Array.from({ length: engraver.countSystems(Infinity) }, (_, index) =>
    engraver.getSystem(index),
  );
}
