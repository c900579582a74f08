import type { ReactElement } from 'react';

import { TunerScreen } from '@/components/tuner/TunerScreen';

/** The tuner with a way back, for a lesson or a summary to open. */
export default function TuneScreen(): ReactElement {
  return <TunerScreen isTab={false} />;
}
