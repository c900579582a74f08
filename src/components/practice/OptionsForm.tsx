import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { OptionCard } from '@/components/ui/OptionCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import { formatKeyName } from '@/utils/music/keys';
import type { Score } from '@/utils/music/types';
import { getActiveRange } from '@/utils/practice/barRange';
import { MODE_TEXTS } from '@/utils/practice/labels';
import type { PracticeMode } from '@/utils/practice/types';

import { BarSlider } from './BarSlider';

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

/** An exercise names no key, because its key signature need not match its tonic. */
function ScoreDetails({ score }: { score: Score }): ReactElement {
  const lesson = findLessonByScoreId(score.id);
  const facts = lesson
    ? ['Exercise', lesson.title]
    : [score.composer, score.compositionDate, formatKeyName(score.keySig)];
  const paragraphs = [lesson?.exerciseText, score.description, score.editionNote].filter(Boolean);
  return (
    <View style={styles.group}>
      <View>
        <AppText variant="subheading">{score.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {paragraphs.map((text) => (
        <AppText key={text} color="textSecondary">
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.spacing.sm },
}));
