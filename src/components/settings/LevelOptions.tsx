import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PlayerLevel } from '@/utils/course/types';

import { OptionCard } from '../ui/OptionCard';

interface LevelOptionsProps {
  level: PlayerLevel;
  onChange: (level: PlayerLevel) => void;
}

const LEVELS: readonly PlayerLevel[] = ['new', 'returning', 'experienced'];

export const LEVEL_LABELS: Record<PlayerLevel, { title: string; subtitle: string }> = {
  new: { title: 'New', subtitle: 'Take the lessons in order, from sitting down with the cello.' },
  returning: { title: 'Returning', subtitle: 'You have played before. Start at any unit.' },
  experienced: { title: 'Experienced', subtitle: 'Choose lessons in any order.' },
};

export function LevelOptions({ level, onChange }: LevelOptionsProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.options}>
      {LEVELS.map((option) => (
        <OptionCard
          key={option}
          {...LEVEL_LABELS[option]}
          isSelected={option === level}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { gap: theme.spacing.md },
}));
