import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { getActiveRange } from '@/utils/practice/barRange';
import { MODE_TEXTS } from '@/utils/practice/labels';
import type { PracticeMode } from '@/utils/practice/types';

import { Divider } from '../ui/Divider';
import { OptionCard } from '../ui/OptionCard';
import { SwitchRow } from '../ui/SwitchRow';
import { BarSlider } from './BarSlider';
import { ScoreDetails } from './ScoreDetails';

const MODES: readonly PracticeMode[] = ['metronome', 'wait', 'reading'];

export function OptionsForm({ state, dispatch }: PracticeControls): ReactElement {
  const { prefs, updatePrefs } = usePrefs();
  return (
    <>
      <View role="radiogroup" style={styles.group}>
        {MODES.map((mode) => (
          <OptionCard
            key={mode}
            title={MODE_TEXTS[mode].title}
            subtitle={MODE_TEXTS[mode].detail}
            isSelected={mode === state.mode}
            onPress={() => dispatch({ type: 'modeSelected', mode })}
          />
        ))}
      </View>
      <View>
        {state.mode !== 'wait' && (
          <SwitchRow
            title="Metronome clicks"
            value={state.hasClicks}
            onValueChange={(hasClicks) => dispatch({ type: 'clicksChanged', hasClicks })}
          />
        )}
        <SwitchRow
          title="Note names"
          value={prefs.showNoteNames}
          onValueChange={(showNoteNames) => void updatePrefs({ showNoteNames })}
        />
      </View>
      <BarSlider
        label="Starting bar"
        barNumber={state.startBar}
        range={getActiveRange(state)}
        onChange={(barNumber) => dispatch({ type: 'barSelected', barNumber })}
      />
      <Divider />
      <ScoreDetails score={state.score} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.spacing.sm },
}));
