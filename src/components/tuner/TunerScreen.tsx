import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { isMicrophoneProblem } from '@/hooks/audio/useMicrophone';
import { useIsLandscape } from '@/hooks/shell/useIsLandscape';
import { useTuner } from '@/hooks/tuner/useTuner';

import { MicrophoneProblemCard } from '../audio/MicrophoneProblemCard';
import { TensionNotice } from '../settings/ReferencePitchField';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TabHeader } from '../ui/TabHeader';
import { ConfidenceBar } from './ConfidenceBar';
import { Gauge } from './Gauge';
import { HintCard } from './HintCard';
import { ModeChips } from './ModeChips';
import { Readout } from './Readout';
import { ReferenceToneChip } from './ReferenceToneChip';
import { StringPanel } from './StringPanel';
import { TurnCaption } from './TurnCaption';

/** Below this window height the gauge shrinks, so that the string buttons stay in view. */
const COMPACT_WINDOW_HEIGHT = 720;

export function TunerScreen({ isTab }: { isTab: boolean }): ReactElement {
  const tuner = useTuner();
  const { store, microphoneStatus, isTonePlaying } = tuner;
  const a4Hz = useStore(store, (state) => state.tuning.a4Hz);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isLandscape = useIsLandscape();
  const sectionStyle = [styles.section(isCompact), isLandscape && styles.landscapeSection];
  const chips = <ModeChips store={store} onToggleAuto={tuner.toggleAutoMode} />;

  return (
    <Screen
      hasTabBar={isTab}
      header={
        isTab ? (
          <TabHeader title="Tuner">{chips}</TabHeader>
        ) : (
          <ScreenHeader title="Tuner" trailing={chips} />
        )
      }
      isFullWidth={isLandscape}
      contentStyle={[isCompact && styles.compactContent, isLandscape && styles.landscapeContent]}
    >
      <View style={sectionStyle}>
        <View>
          <Gauge store={store} isCompact={isCompact} />
          <Readout store={store} />
        </View>
        {isMicrophoneProblem(microphoneStatus) ? (
          <MicrophoneProblemCard problem={microphoneStatus} onRetry={tuner.retryMicrophone} />
        ) : (
          <HintCard
            store={store}
            isListening={microphoneStatus === 'listening'}
            isTonePlaying={isTonePlaying}
          />
        )}
      </View>
      <View style={[sectionStyle, styles.controls]}>
        <StringPanel store={store} onChooseString={tuner.chooseString} />
        {!isCompact && <TurnCaption store={store} />}
        <View style={styles.footer}>
          <ConfidenceBar store={store} />
          <ReferenceToneChip store={store} isPlaying={isTonePlaying} onPress={tuner.toggleTone} />
        </View>
        <TensionNotice a4Hz={a4Hz} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  compactContent: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  landscapeContent: { flexDirection: 'row', gap: theme.spacing.xxl },
  section: (isCompact: boolean) => ({ gap: isCompact ? theme.spacing.sm : theme.spacing.md }),
  landscapeSection: { flex: 1, justifyContent: 'center' },
  controls: { flexGrow: 1, justifyContent: 'space-evenly' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.md },
}));
