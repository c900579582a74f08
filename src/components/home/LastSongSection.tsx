import { useRouter } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { useLastSong } from '@/hooks/progress/useLastSong';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';
import { describeSessionResult } from '@/utils/progress/progressText';

import { IconBadge } from '../ui/IconBadge';
import { KeyTile } from '../ui/KeyTile';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { ProBadge } from '../ui/ProBadge';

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
    <ListSection title={song ? 'Last practised' : 'From the songbook'}>
      {song ? (
        <ListRow
          title={song.scoreTitle}
          subtitle={describeSessionResult(song)}
          leading={<KeyTile keySig={song.keySig} />}
          trailing={
            canOpenTier(song.tier, isPro) ? <IconBadge icon={Play} color="text" /> : <ProBadge />
          }
          onPress={() => router.navigate(`/practice/${song.scoreId}`)}
        />
      ) : (
        <ListRow
          title="Find a piece to play"
          subtitle="Your latest one will wait for you here."
          leading={<IconBadge icon={Library} />}
          onPress={() => router.navigate('/songbook')}
        />
      )}
    </ListSection>
  );
}
