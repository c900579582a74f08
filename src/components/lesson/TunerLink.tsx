import { useRouter } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

export function TunerLink(): ReactElement {
  const router = useRouter();
  return (
    <ListCard>
      <ListRow
        title="Open the tuner"
        subtitle="Tune up, then come back here."
        leading={<IconBadge icon={Gauge} size={40} />}
        onPress={() => router.navigate('/tune')}
      />
    </ListCard>
  );
}
