import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { CelloFront } from './CelloFront';
import { Callout, Canvas, Marker } from './primitives';

export function PegboxIllustration(): ReactElement {
  return (
    <Canvas
      height={220}
      accessibilityLabel="The pegbox from the front. On the left, G is the upper peg and C the lower. On the right, D is the upper peg and A the lower."
    >
      <G transform="translate(160 736) scale(8)">
        <CelloFront />
      </G>
      <Marker text="D" center={[240, 92]} />
      <Marker text="G" center={[80, 112]} />
      <Marker text="A" center={[240, 136]} />
      <Marker text="C" center={[80, 156]} />
    </Canvas>
  );
}

export function TailpieceIllustration(): ReactElement {
  return (
    <Canvas
      height={190}
      accessibilityLabel="The tailpiece, with a fine tuner at the end of each string."
    >
      <G transform="translate(116 14) scale(4.2)">
        <CelloFront />
      </G>
      <Callout text="Fine tuners" position={[234, 75]} lineStart={[228, 71]} target={[132, 71]} />
    </Canvas>
  );
}
