import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CelloFront } from '../illustrations/CelloFront';
import { PlayerFront } from '../illustrations/PostureIllustration';
import { Mirrored, Shape } from '../illustrations/primitives';

const SOUND_WAVES = [
  { path: 'M0-16Q8 0 0 16', opacity: 1 },
  { path: 'M15-28Q29 0 15 28', opacity: 0.6 },
  { path: 'M30-40Q50 0 30 40', opacity: 0.3 },
];

export function TuningForkIllustration(): ReactElement {
  return (
    <Scene>
      <G transform="rotate(18)">
        <Shape d="M-17-88V6a17 17 0 0 0 34 0V-88M0 24V80" stroke="steel" strokeWidth={12} />
        <Shape d="M0 86v.1" stroke="steel" strokeWidth={22} />
        <Shape d="M-19-86V4M15-86V4M-2 34V70" stroke="silver" strokeWidth={2.5} />
        <Mirrored>
          <G transform="translate(40 -38)">
            <SoundWaves />
          </G>
        </Mirrored>
      </G>
    </Scene>
  );
}

export function CellistIllustration(): ReactElement {
  return (
    <Scene>
      <G transform="translate(-14 100) scale(1.48)">
        <PlayerFront />
      </G>
      {/* Music stand and page. */}
      <Shape d="M76-10V82M76 82L60 100M76 82L92 100M48-10H104" stroke="steel" strokeWidth={3} />
      <Shape d="M52-54H100V-12H52Z" fill="onHero" stroke="bone" strokeWidth={1.5} />
      <Shape d="M59-43H93M59-33H93M59-23H84" stroke="bone" strokeWidth={3} />
    </Scene>
  );
}

export function ListeningIllustration(): ReactElement {
  return (
    <Scene>
      <G transform="translate(-62 36) rotate(9) scale(1.5)">
        <CelloFront />
      </G>
      <G transform="translate(-12 18) scale(0.9)">
        <SoundWaves />
      </G>
      {/* Phone. */}
      <G transform="translate(76 18) rotate(-6)">
        <Shape d="M-22-52H22V52H-22Z" fill="ebonyLight" stroke="ebonyLight" strokeWidth={20} />
        <Shape d="M-22-52H22V52H-22Z" fill="surface" stroke="surface" strokeWidth={13} />
        <Shape d="M0-12v.1" stroke="inTune" strokeWidth={38} />
        <Shape d="M-8-12l6 6l10-12" stroke="onVerdict" strokeWidth={3.5} />
        <Shape d="M-16 24H16M-10 35H10" stroke="border" strokeWidth={5} />
      </G>
    </Scene>
  );
}

/** Draws `children` on a disc around the origin, scaled to fit the parent. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <Svg width="100%" height="100%" viewBox="-150 -120 300 240">
      <Circle r={118} fill={colors.surfaceMuted} />
      {children}
    </Svg>
  );
}

/** Spreads from the origin toward +x. */
function SoundWaves(): ReactElement {
  return (
    <G>
      {SOUND_WAVES.map(({ path, opacity }) => (
        <Shape key={path} d={path} stroke="accent" strokeWidth={5} opacity={opacity} />
      ))}
    </G>
  );
}
