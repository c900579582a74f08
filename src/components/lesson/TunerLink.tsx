import { useRouter } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';

export function TunerLink(): ReactElement {
  const router = useRouter();
  return (
    <Card style={styles.card}>
      <ListRow
        title="Open the tuner"
        subtitle="Tune up, then come back here."
        leading={<IconBadge icon={Gauge} size={40} />}
        onPress={() => router.navigate('/tune')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
