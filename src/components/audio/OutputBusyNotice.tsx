import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

export function OutputBusyNotice(): ReactElement {
  return (
    <Notice
      tone="error"
      icon={VolumeX}
      message="Couldn’t play the notes. End your call, or close the app that is using the sound. Then try again."
    />
  );
}
