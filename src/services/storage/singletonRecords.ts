import { array, boolean, object, string } from 'yup';

import type { LessonProgress } from '@/utils/course/types';
import type { ImportCount } from '@/utils/entitlement/importCount';
import type { Entitlement } from '@/utils/entitlement/types';
import type { Score } from '@/utils/music/types';
import { userPrefsSchema } from '@/utils/prefs/userPrefs';

import type { RecordType } from './recordStore';
import {
  countField,
  defineRecord,
  monthField,
  nullableFractionField,
  timestampField,
} from './schemaFields';
import { decodeScore, encodeScore } from './scoreCodec';

export const prefsRecord = defineRecord('prefs', userPrefsSchema);

export const lessonProgressRecord = defineRecord<LessonProgress[]>(
  'lesson-progress',
  array(
    object({
      lessonId: string().required(),
      status: string().oneOf(['notStarted', 'inProgress', 'completed']).required(),
      bestScore: nullableFractionField,
      pageIndex: countField.optional(),
      attemptCount: countField,
      hasReadThrough: boolean().required(),
      isDeferred: boolean().required(),
      updatedAt: timestampField,
    }),
  ).required(),
);

export const importCountRecord = defineRecord<ImportCount>(
  'import-count',
  object({ month: monthField, count: countField }),
);

export const entitlementRecord = defineRecord<Entitlement>(
  'entitlement',
  object({
    isPro: boolean().required(),
    productId: string().nullable().defined(),
    expiresAt: string().nullable().defined(),
    lastCheckedAt: timestampField,
    source: string().oneOf(['store', 'cache']).required(),
  }),
);

/** Only the latest drill is stored. */
export const drillRecord: RecordType<Score> = {
  name: 'drill',
  version: 1,
  encode: encodeScore,
  decode: decodeScore,
};
