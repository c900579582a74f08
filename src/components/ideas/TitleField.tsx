import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { TitleForm } from '@/hooks/ideas/useTitleForm';

import { TextField } from '../ui/TextField';

interface TitleFieldProps {
  form: TitleForm;
  autoFocus?: boolean;
  /** Called for the keyboard's Done key. */
  onSubmit?: () => void;
}

export function TitleField({ form, autoFocus, onSubmit }: TitleFieldProps): ReactElement {
  return (
    <Controller
      control={form.control}
      name="title"
      render={({ field, fieldState }) => (
        <TextField
          label="Title"
          value={field.value}
          errorMessage={fieldState.error?.message}
          autoFocus={autoFocus}
          returnKeyType="done"
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          onSubmitEditing={onSubmit}
        />
      )}
    />
  );
}
