import { useRouter } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

export function EmptyProgress(): ReactElement {
  const router = useRouter();
  return (
    <StateMessage
      icon={ChartLine}
      title="Your progress starts here"
      message="Play a lesson or a piece with the microphone on. After a few sessions you’ll see where each finger lands."
    >
      <Button label="Open the course" onPress={() => router.dismissTo('/course')} />
      <Button
        variant="secondary"
        label="Choose a piece"
        onPress={() => router.dismissTo('/songbook')}
      />
    </StateMessage>
  );
}
