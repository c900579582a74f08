import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { TunerHint } from '@/utils/tuner/types';

import type { ColorName } from '../ui/theme';

interface HintStyle {
  icon: LucideIcon;
  color: ColorName;
  textColor: ColorName;
  colorOnEbony: ColorName;
}

const OFF_PITCH = {
  color: 'offPitch',
  textColor: 'offPitchText',
  colorOnEbony: 'offPitchOnEbony',
} as const;
const IN_TUNE = { color: 'inTune', textColor: 'inTune', colorOnEbony: 'inTuneOnEbony' } as const;
const UNSURE = { color: 'unsure', textColor: 'unsureText', colorOnEbony: 'onEbony' } as const;

export const HINT_STYLES: Readonly<Record<TunerHint, HintStyle>> = {
  pegUp: { ...OFF_PITCH, icon: ArrowUp },
  pegDown: { ...OFF_PITCH, icon: ArrowDown },
  fineTunerUp: { ...OFF_PITCH, icon: RotateCw },
  fineTunerDown: { ...OFF_PITCH, icon: RotateCcw },
  inTunePending: { ...IN_TUNE, icon: MoveHorizontal },
  inTune: { ...IN_TUNE, icon: Check },
  confirmString: { ...UNSURE, color: 'accent', icon: Pointer },
  lowConfidence: { ...UNSURE, icon: Ear },
};
