import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';

import { a4HzSchema } from '@/utils/prefs/userPrefs';

import { usePrefs } from './usePrefs';

export type ReferencePitchForm = UseFormReturn<{ a4Hz: number }>;

const resolver = yupResolver(object({ a4Hz: a4HzSchema }));

export function useReferencePitchForm(): ReferencePitchForm {
  const { prefs } = usePrefs();
  return useForm({ defaultValues: { a4Hz: prefs.a4Hz }, resolver, mode: 'onTouched' });
}
