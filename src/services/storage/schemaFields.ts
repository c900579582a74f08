import { number, type Schema, string } from 'yup';

import { KEY_SIGS } from '@/utils/music/keys';

import type { RecordType } from './recordStore';

export const timestampField = string()
  .required()
  .test('timestamp', (value) => !Number.isNaN(Date.parse(value)));
/** The round trip rejects a day such as 2027-02-30, which `Date.parse` accepts. */
export const localDateField = string()
  .required()
  .test('localDate', (value) => new Date(value).toJSON() === `${value}T00:00:00.000Z`);
export const monthField = timestampField.matches(/^\d{4}-\d{2}$/);
export const countField = number().integer().min(0).required();
export const nullableFractionField = number().min(0).max(1).nullable().defined();
export const keySigField = string().oneOf(KEY_SIGS).required();
export const scoreKindField = string()
  .oneOf(['repertoire', 'harmonyChart', 'idea', 'exercise'])
  .required();

/** Validates without casting, so that "440" is not accepted as 440. */
export function validateStrictly<Value>(schema: Schema<Value>, data: unknown): Value {
  return schema.defined().validateSync(data, { strict: true });
}

/** Defines version 1 of a record that is stored in the shape in which the app uses it. */
export function defineRecord<Value>(name: string, schema: Schema<Value>): RecordType<Value> {
  return {
    name,
    version: 1,
    encode: (value) => value,
    decode: (data) => validateStrictly(schema, data),
  };
}
