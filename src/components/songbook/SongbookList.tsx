import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useRef } from 'react';

import type { ScoreEntry } from '@/utils/songbook/scoreEntry';

import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { StateMessage } from '../ui/StateMessage';
import { SongbookRow } from './SongbookRow';

interface SongbookListProps {
  /** Different entries start the list at its top. */
  entries: readonly ScoreEntry[];
  onClearFilter: () => void;
}

function renderEntry({ item }: ListRenderItemInfo<ScoreEntry>): ReactElement {
  return <SongbookRow entry={item} />;
}

export function SongbookList({ entries, onClearFilter }: SongbookListProps): ReactElement {
  const listRef = useRef<FlashListRef<ScoreEntry>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      // FlashList 2 throws when a row's layout event arrives after `data` has shrunk past it.
      key={entries.map((entry) => entry.id).join()}
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <StateMessage
          icon={SearchX}
          title="Nothing matches"
          message="Try fewer words or filters. You can add your own music in My ideas."
        >
          <Button label="Show everything" variant="secondary" onPress={onClearFilter} />
        </StateMessage>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
