import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TunerStore } from '@/context/tunerStore';
import { formatReadout } from '@/utils/tuner/readout';
import { getTargetString } from '@/utils/tuner/updateTunerState';

import { AppText } from '../ui/AppText';
import { HINT_STYLES } from './hintStyles';

export function Readout({ store }: { store: TunerStore }): ReactElement {
  const color = useStore(store, (state) => HINT_STYLES[state.readout.hint].textColor);
  const { deviation, frequencies, accessibilityLabel } = useStore(
    store,
    useShallow(({ readout, tuner, tuning }) =>
      formatReadout(readout, getTargetString(tuner), tuning),
    ),
  );

  return (
    <View accessible accessibilityLabel={accessibilityLabel}>
      <AppText variant="bodyStrong" color={color} isCentered isTabular style={styles.deviation}>
        {deviation}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered isTabular>
        {frequencies}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  deviation: { fontSize: 20, lineHeight: 28 },
});
