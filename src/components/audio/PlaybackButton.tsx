import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';

interface PlaybackButtonProps {
  isPlaying: boolean;
  onPress: () => void;
}

export function PlaybackButton({ isPlaying, onPress }: PlaybackButtonProps): ReactElement {
  return (
    <Button
      label={isPlaying ? 'Stop' : 'Hear it'}
      icon={isPlaying ? CircleStop : Volume2}
      variant="secondary"
      onPress={onPress}
    />
  );
}
