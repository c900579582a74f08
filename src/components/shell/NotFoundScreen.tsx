import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';

interface NotFoundScreenProps {
  title: string;
  message: string;
}

export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader />}>
      <StateMessage icon={SearchX} title={title} message={message}>
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
