import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAppStore } from '@/context/ServicesProvider';
import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { convertScoreToPercent } from '@/utils/course/lessonProgress';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';
import { formatKeyName } from '@/utils/music/keys';
import { listEntryDetails } from '@/utils/songbook/facetOptions';
import type { ScoreEntry } from '@/utils/songbook/scoreEntry';

import { AppText } from '../ui/AppText';
import { KeyTile } from '../ui/KeyTile';
import { ListRow } from '../ui/ListRow';
import { ProBadge } from '../ui/ProBadge';

const NO_BREAK_SPACE = '\u00a0';

export function SongbookRow({ entry }: { entry: ScoreEntry }): ReactElement {
  const router = useRouter();
  const isLocked = !canOpenTier(entry.tier, useIsPro());
  const bestScore = useAppStore('sessions', (state) => state.activity.bestScores[entry.id]);
  const bestLabel = bestScore === undefined ? null : `Best ${convertScoreToPercent(bestScore)}%`;
  const details = listEntryDetails(entry);
  const spokenDetails = [
    ...details,
    formatKeyName(entry.keySig),
    bestLabel,
    isLocked && 'Needs Pro',
  ];

  function openPractice(): void {
    Keyboard.dismiss();
    router.navigate(`/practice/${entry.id}`);
  }

  const status = (
    <View style={styles.status}>
      {isLocked && <ProBadge />}
      {bestLabel !== null && (
        <AppText variant="captionStrong" isTabular>
          {bestLabel}
        </AppText>
      )}
    </View>
  );

  return (
    <ListRow
      title={entry.title}
      subtitle={details.map((detail) => detail.replace(' ', NO_BREAK_SPACE)).join(' · ')}
      accessibilityLabel={[entry.title, ...spokenDetails].filter(Boolean).join(', ')}
      leading={<KeyTile keySig={entry.keySig} />}
      trailing={isLocked || bestLabel !== null ? status : undefined}
      onPress={openPractice}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  status: { alignItems: 'flex-end', gap: theme.spacing.xs },
}));
