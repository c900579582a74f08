import { useRouter } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useMemo, useState } from 'react';

import { FilterBar } from '@/components/songbook/FilterBar';
import { SearchField } from '@/components/songbook/SearchField';
import { SongbookList } from '@/components/songbook/SongbookList';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSongbookIndex } from '@/hooks/scores/useSongbookIndex';
import { EMPTY_FILTER, filterEntries } from '@/utils/songbook/filterEntries';

export default function SongbookScreen(): ReactElement {
  const router = useRouter();
  const index = useSongbookIndex();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const entries = useMemo(() => filterEntries(index, filter), [index, filter]);

  const header = (
    <>
      <TabHeader title="Songbook">
        <Chip label="My ideas" icon={Lightbulb} onPress={() => router.navigate('/ideas')} />
      </TabHeader>
      <SearchField
        query={filter.query}
        onQueryChange={(query) => setFilter({ ...filter, query })}
      />
      <FilterBar
        index={index}
        filter={filter}
        onSelectionChange={(selection) => setFilter({ ...filter, selection })}
      />
    </>
  );

  return (
    <Screen header={header} hasTabBar isScrollable={false}>
      <SongbookList entries={entries} onClearFilter={() => setFilter(EMPTY_FILTER)} />
    </Screen>
  );
}
