import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';

export function ProEndedScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader />}>
      <StateMessage
        icon={Lock}
        title="Pro is no longer active"
        message="Your subscription has ended, or the store hasn’t confirmed it for 7 days. Your progress and ideas are kept."
      >
        <Button label="Renew or restore" onPress={() => router.navigate('/paywall')} />
        <Button label="Go to Home" variant="text" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
