import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import type { Lesson, Unit } from '@/utils/course/types';

import { parseAbcMetadata } from '../content/abcMetadata';
import { compileLesson } from './compileLesson';
import { courseSchema } from './lessonSchema';
import { prefixErrors } from './prefixErrors';

export interface CompiledCourse {
  units: Unit[];
  lessons: Lesson[];
}

/** Compiles course.yaml and its lessons. Throws on the first fault, naming the file. */
export function compileCourse(contentDirectory: string): CompiledCourse {
  function compileFile<T>(relativePath: string, compileText: (text: string) => T): T {
    return prefixErrors(`content/${relativePath}`, () =>
      compileText(readFileSync(path.join(contentDirectory, relativePath), 'utf8')),
    );
  }

  const unitSources = compileFile('course.yaml', (yaml) => courseSchema.validateSync(parse(yaml)));
  const lessons = unitSources
    .flatMap((unit) => unit.lessons.map((id) => ({ id, unit })))
    .map(({ id, unit }, index) =>
      compileFile(`lessons/${id}.yaml`, (yaml) =>
        compileLesson(yaml, { id, unit, order: index + 1 }),
      ),
    );

  assertListedOnce(readdirSync(path.join(contentDirectory, 'lessons')), lessons);
  for (const lesson of lessons) {
    compileFile(`exercises/${lesson.exerciseScoreId}.abc`, (abc) => assertSameTier(abc, lesson));
  }

  const units = unitSources.map(({ id, title, description, tier }, index) => ({
    id,
    order: index + 1,
    title,
    description,
    tier,
  }));
  return { units, lessons };
}

function assertListedOnce(fileNames: readonly string[], lessons: readonly Lesson[]): void {
  for (const fileName of fileNames.filter((name) => name.endsWith('.yaml'))) {
    const listingCount = lessons.filter(({ id }) => `${id}.yaml` === fileName).length;
    if (listingCount !== 1) {
      throw new Error(
        `content/lessons/${fileName}: expected 1 entry in course.yaml, got ${listingCount}`,
      );
    }
  }
}

function assertSameTier(exerciseAbc: string, lesson: Lesson): void {
  const { tier } = parseAbcMetadata(exerciseAbc);
  if (tier !== lesson.tier) {
    throw new Error(`%%tier must be "${lesson.tier}" as in lesson "${lesson.id}", got "${tier}"`);
  }
}
