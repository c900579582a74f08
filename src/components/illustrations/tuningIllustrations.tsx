import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pegbox } from '../tuner/Pegbox';
import { Tailpiece } from '../tuner/Tailpiece';
import { Callout, Canvas, Marker } from './primitives';

/** The height of the tuner's drawings plus a margin, so that the labels share their scale. */
const CANVAS_HEIGHT = 248;

export function PegboxIllustration(): ReactElement {
  return (
    <View>
      <DrawingFrame edge="bottom">
        <Pegbox isVisible activeString="A" hint="confirmString" />
      </DrawingFrame>
      <Canvas
        height={CANVAS_HEIGHT}
        accessibilityLabel="The pegbox from the front. On the left, G is the upper peg and C the lower. On the right, D is the upper peg and A the lower."
      >
        <Marker text="D" center={[268, 113]} />
        <Marker text="G" center={[52, 134]} />
        <Marker text="A" center={[268, 167]} />
        <Marker text="C" center={[52, 188]} />
      </Canvas>
    </View>
  );
}

export function TailpieceIllustration(): ReactElement {
  return (
    <View>
      <DrawingFrame edge="top">
        <Tailpiece isVisible activeString="A" hint="fineTunerUp" fadeColor="surface" />
      </DrawingFrame>
      <Canvas
        height={CANVAS_HEIGHT}
        accessibilityLabel="The tailpiece, with a fine tuner for each string. Turning one clockwise raises its pitch."
      >
        <Callout text="Higher" position={[266, 68]} lineStart={[261, 66]} target={[216, 88]} />
      </Canvas>
    </View>
  );
}

interface DrawingFrameProps {
  /** The side on which the drawing is cropped, and so touches the canvas's edge. */
  edge: 'top' | 'bottom';
  children: ReactNode;
}

function DrawingFrame({ edge, children }: DrawingFrameProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { [edge]: 0 }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', height: '93.5%' },
});
