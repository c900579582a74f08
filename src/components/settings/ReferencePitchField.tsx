import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReferencePitchForm } from '@/hooks/settings/useReferencePitchForm';
import { clampValue } from '@/utils/math/statistics';
import { MAX_A4_HZ, MIN_A4_HZ } from '@/utils/music/limits';
import { DEFAULT_TUNING } from '@/utils/music/tuning';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

const PRESETS = [
  { a4Hz: 415, label: 'Baroque' },
  { a4Hz: 440, label: 'Standard' },
  { a4Hz: 442, label: 'Orchestra' },
];

const MAX_NORMAL_TENSION_A4_HZ = 445;

export function ReferencePitchField({ form }: { form: ReferencePitchForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'a4Hz' });
  const a4Hz = Number(field.value);

  function stepValue(deltaHz: number): void {
    const currentHz = Math.round(a4Hz) || DEFAULT_TUNING.a4Hz;
    field.onChange(clampValue(currentHz + deltaHz, MIN_A4_HZ, MAX_A4_HZ));
  }

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" isCentered>
        A4 in hertz
      </AppText>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          size={52}
          accessibilityLabel="Lower by 1 hertz"
          onPress={() => stepValue(-1)}
        />
        <TextInput
          accessibilityLabel="Reference pitch in hertz"
          value={String(field.value)}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={3}
          selectTextOnFocus
          allowFontScaling={false}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          size={52}
          accessibilityLabel="Raise by 1 hertz"
          onPress={() => stepValue(1)}
        />
      </View>
      {fieldState.error?.message ? (
        <Notice tone="error" message={fieldState.error.message} />
      ) : (
        <TensionNotice a4Hz={a4Hz} />
      )}
      <View style={styles.presets}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.a4Hz}
            label={preset.label}
            accessibilityLabel={`${preset.label}, ${preset.a4Hz} hertz`}
            isSelected={preset.a4Hz === a4Hz}
            onPress={() => field.onChange(preset.a4Hz)}
          />
        ))}
      </View>
    </View>
  );
}

export function TensionNotice({ a4Hz }: { a4Hz: number }): ReactElement | null {
  return a4Hz > MAX_NORMAL_TENSION_A4_HZ ? (
    <Notice
      message={`Above ${MAX_NORMAL_TENSION_A4_HZ} Hz your strings are under extra tension. Tune up slowly, and check that they are made for it.`}
    />
  ) : null;
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
  },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: theme.spacing.sm,
  },
  input: {
    width: 128,
    padding: 0,
    color: theme.colors.text,
    fontFamily: theme.fonts.display,
    fontSize: 56,
    textAlign: 'center',
  },
}));
