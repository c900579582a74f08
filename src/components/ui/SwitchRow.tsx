import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RowContent } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be hit with a bow in hand. */
export function SwitchRow({ title, subtitle, value, onValueChange }: SwitchRowProps): ReactElement {
  const indicator = (
    <View style={styles.track(value)}>
      <View style={styles.thumb(value)} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <RowContent title={title} subtitle={subtitle} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    width: 52,
    alignItems: isOn ? 'flex-end' : 'flex-start',
    padding: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.border,
  }),
  thumb: (isOn: boolean) => ({
    width: 24,
    height: 24,
    borderRadius: theme.radii.pill,
    backgroundColor: isOn ? theme.colors.onAccent : theme.colors.textSecondary,
  }),
}));
