import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TunerStore } from '@/context/tunerStore';
import type { StringName } from '@/utils/music/types';
import { getTargetString } from '@/utils/tuner/updateTunerState';

import { Pegbox } from './Pegbox';
import { StringButton } from './StringButton';
import { Tailpiece } from './Tailpiece';

interface StringPanelProps {
  store: TunerStore;
  onChooseString: (string: StringName) => void;
}

/** The string buttons, each beside its peg, around a drawing of what to turn. */
export function StringPanel({ store, onChooseString }: StringPanelProps): ReactElement {
  const { hint, targetString, tunedStrings, adjuster } = useStore(
    store,
    useShallow(({ tuner }) => ({
      hint: tuner.reading.hint,
      targetString: getTargetString(tuner),
      tunedStrings: tuner.tunedStrings,
      adjuster: tuner.adjuster,
    })),
  );
  const isAsking = hint === 'confirmString';
  const activeString = isAsking ? null : targetString;
  const showsTailpiece = adjuster === 'fineTuner' && !isAsking;

  const renderButton = (string: StringName): ReactElement => (
    <StringButton
      string={string}
      isActive={string === activeString}
      isTuned={tunedStrings.includes(string)}
      isAnswer={isAsking}
      onPress={() => onChooseString(string)}
    />
  );

  return (
    <View style={styles.panel}>
      <ButtonColumn topSpaceFraction={0.7}>
        {renderButton('G')}
        {renderButton('C')}
      </ButtonColumn>
      <View style={styles.drawings}>
        <Pegbox isVisible={!showsTailpiece} activeString={activeString} hint={hint} />
        <Tailpiece isVisible={showsTailpiece} activeString={activeString} hint={hint} />
      </View>
      <ButtonColumn topSpaceFraction={0.56}>
        {renderButton('D')}
        {renderButton('A')}
      </ButtonColumn>
    </View>
  );
}

/** `topSpaceFraction` is the part of the free height that aligns the buttons with their pegs. */
function ButtonColumn({
  topSpaceFraction,
  children,
}: {
  topSpaceFraction: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <View style={{ flexGrow: topSpaceFraction }} />
      <View style={styles.buttons}>{children}</View>
      <View style={{ flexGrow: 1 - topSpaceFraction }} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    flexGrow: 1,
    minHeight: 116,
    maxHeight: 380,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
  },
  buttons: { gap: theme.spacing.md },
  drawings: { flex: 1 },
}));
