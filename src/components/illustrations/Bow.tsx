import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Shape } from './primitives';

/**
 * A bow with its frog on the left, as seen from in front of the player. The hair runs along y = 0
 * from the ferrule at the origin to x = `hairLength`; the frog is 5 units long.
 */
export function Bow({ hairLength }: { hairLength: number }): ReactElement {
  const stickPath = `M-5.6-2.5H6Q${hairLength * 0.55} -.7 ${hairLength + 0.8} -2.3`;
  return (
    <G>
      <Shape
        d={`M0-.22H${hairLength}V.22H0Z`}
        fill="bowHair"
        stroke="mapleDark"
        strokeWidth={0.07}
      />
      <Shape d={stickPath} stroke="ebonyDark" strokeWidth={0.95} />
      <Shape d={stickPath} stroke="varnish" strokeWidth={0.72} />
      <G transform={`translate(${hairLength} 0)`}>
        <Shape
          d="M-.6-2.6L1.2-2.75C1.3-1.5 2-.7 2.8-.2V.1H0C.4-.8.3-1.7-.6-1.85"
          fill="varnish"
          stroke="ebonyDark"
          strokeWidth={0.1}
        />
        <Shape d="M0 .15H2.8V-.25" stroke="bone" strokeWidth={0.28} />
      </G>
      {/* Leather grip, winding and screw. */}
      <Shape d="M3.4-3.02H6.6V-1.96H3.4Z" fill="silver" stroke="steel" strokeWidth={0.07} />
      <Shape d="M1-3.1H3.5V-1.9H1Z" fill="ebonyLight" />
      <Shape d="M-7.8-3H-5.9V-2H-7.8Z" fill="silver" stroke="steel" strokeWidth={0.1} />
      <Shape d="M-7.15-3H-6.55V-2H-7.15Z" fill="ebony" />
      {/* Frog, pearl eye and ferrule. */}
      <Shape
        d="M-5-2.05H-.2V-1.7C-1.9-1.9-2-.6-.9-.55V.3H-5Z"
        fill="ebonyLight"
        stroke="steel"
        strokeWidth={0.07}
      />
      <Shape d="M-3.4-.85h.01" stroke="onEbony" strokeWidth={0.7} />
      <Shape d="M-1-.55H.1V.32H-1Z" fill="silver" stroke="steel" strokeWidth={0.08} />
    </G>
  );
}
