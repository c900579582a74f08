import { useRouter } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { KeyTile } from '@/components/ui/KeyTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProBadge } from '@/components/ui/ProBadge';
import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { useLastSong } from '@/hooks/progress/useLastSong';
import { convertScoreToPercent } from '@/utils/course/lessonProgress';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';
import type { LastSong } from '@/utils/history/activity';

/** The last song practised, or an invitation to the songbook when there is none to return to. */
export function LastSongSection(): ReactElement | null {
  const router = useRouter();
  const isPro = useIsPro();
  const lastSong = useLastSong();
  if (lastSong.status === 'loading') {
    return null;
  }
  const song = lastSong.status === 'loaded' ? lastSong.value : null;

  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {song ? 'Last practised' : 'From the songbook'}
      </AppText>
      <Card style={styles.card}>
        {song ? (
          <ListRow
            title={song.scoreTitle}
            subtitle={formatAccuracies(song)}
            leading={<KeyTile keySig={song.keySig} />}
            trailing={
              canOpenTier(song.tier, isPro) ? <IconBadge icon={Play} color="text" /> : <ProBadge />
            }
            onPress={() => router.navigate(`/practice/${song.scoreId}`)}
          />
        ) : (
          <ListRow
            title="Find a song to play"
            subtitle="Your latest one will wait for you here."
            leading={<IconBadge icon={Library} />}
            onPress={() => router.navigate('/songbook')}
          />
        )}
      </Card>
    </View>
  );
}

function formatAccuracies({ pitchAccuracy, timingAccuracy }: LastSong): string {
  if (pitchAccuracy === null) {
    return 'Too little heard to score';
  }
  const pitchLabel = `Pitch ${convertScoreToPercent(pitchAccuracy)}%`;
  return timingAccuracy === null
    ? pitchLabel
    : `${pitchLabel} · Timing ${convertScoreToPercent(timingAccuracy)}%`;
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.sm, paddingTop: theme.spacing.sm },
  card: { paddingVertical: theme.spacing.xs },
}));
