import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { TunerStore } from '@/context/tunerStore';
import { getTargetString, isMeasured } from '@/utils/tuner/updateTunerState';

import { Dial } from './Dial';
import { GAUGE_HEIGHT, GAUGE_WIDTH } from './gaugeGeometry';
import { Needle } from './Needle';
import { StringLabel } from './StringLabel';

interface GaugeProps {
  store: TunerStore;
  isCompact: boolean;
}

/** Hidden from screen readers, which get the same facts from the readout. */
export function Gauge({ store, isCompact }: GaugeProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame(isCompact)}>
      <View style={styles.gauge}>
        <Dial labelSize={isCompact ? 15 : 11} />
        <Needle store={store} />
        <TargetName store={store} isCompact={isCompact} />
      </View>
    </View>
  );
}

function TargetName({ store, isCompact }: GaugeProps): ReactElement {
  const string = useStore(store, ({ tuner }) =>
    tuner.reading.hint === 'confirmString' ? null : getTargetString(tuner),
  );
  const hasMeasurement = useStore(store, (state) => isMeasured(state.tuner.reading));
  return (
    <View style={styles.targetName}>
      <StringLabel
        string={string}
        size={isCompact ? 50 : 80}
        octaveSize={isCompact ? 22 : 30}
        color={hasMeasurement ? 'text' : 'unsure'}
        octaveColor="textSecondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: (isCompact: boolean) => ({
    width: '100%',
    maxWidth: isCompact ? 230 : 420,
    alignSelf: 'center',
    marginBottom: isCompact ? 0 : 6,
  }),
  gauge: { aspectRatio: GAUGE_WIDTH / GAUGE_HEIGHT, overflow: 'hidden' },
  targetName: { position: 'absolute', bottom: -8, alignSelf: 'center' },
});
