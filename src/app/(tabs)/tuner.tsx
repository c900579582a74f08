import type { ReactElement } from 'react';

import { TunerScreen } from '@/components/tuner/TunerScreen';

export default function TunerTab(): ReactElement {
  return <TunerScreen isTab />;
}
