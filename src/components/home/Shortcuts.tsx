import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileMusic from 'lucide-react-native/icons/file-music';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImportQuota } from '@/hooks/entitlement/useImportQuota';
import { formatImportQuota } from '@/utils/ideas/ideaText';
import { STRING_NAMES } from '@/utils/music/tuning';

import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function Shortcuts(): ReactElement {
  const router = useRouter();
  const { remainingImportCount } = useImportQuota();

  return (
    <View style={styles.row}>
      <ShortcutCard
        icon={Gauge}
        title="Tune up"
        detail={STRING_NAMES.join(' · ')}
        onPress={() => router.navigate('/tuner')}
      />
      <ShortcutCard
        icon={FileMusic}
        title="Import"
        detail={formatImportQuota(remainingImportCount)}
        onPress={() => router.navigate('/ideas')}
      />
    </View>
  );
}

interface ShortcutCardProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
}

function ShortcutCard({ icon, title, detail, onPress }: ShortcutCardProps): ReactElement {
  return (
    <TouchableCard accessibilityLabel={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <Icon icon={icon} color="accent" />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.md },
  card: { flex: 1, gap: theme.spacing.sm },
}));
