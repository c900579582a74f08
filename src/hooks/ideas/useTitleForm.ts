import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';

import { titleSchema } from '@/utils/ideas/title';

export type TitleForm = UseFormReturn<{ title: string }>;

const resolver = yupResolver(object({ title: titleSchema }));

export function useTitleForm(initialTitle: string): TitleForm {
  return useForm({ defaultValues: { title: initialTitle }, resolver, mode: 'onTouched' });
}
