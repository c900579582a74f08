import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { listFacetOptions } from '@/utils/songbook/facetOptions';
import {
  FACETS,
  type FacetSelection,
  type IndexedEntry,
  type SongbookFilter,
} from '@/utils/songbook/filterEntries';

import { FacetChip } from './FacetChip';

interface FilterBarProps {
  index: readonly IndexedEntry[];
  filter: SongbookFilter;
  onSelectionChange: (selection: FacetSelection) => void;
}

export function FilterBar({ index, filter, onSelectionChange }: FilterBarProps): ReactElement {
  const { selection } = filter;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.chips}>
          <Chip
            label="All"
            isSelected={FACETS.every((facet) => selection[facet] === undefined)}
            onPress={() => onSelectionChange({})}
          />
          {FACETS.map((facet) => (
            <FacetChip
              key={facet}
              facet={facet}
              value={selection[facet]}
              options={listFacetOptions(index, filter, facet)}
              onValueChange={(value) => onSelectionChange({ ...selection, [facet]: value })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The chips scroll to the edges of the screen, past its margins.
  bar: { marginHorizontal: -theme.sizes.screenMargin },
  chips: {
    flexDirection: 'row',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.sizes.screenMargin,
  },
}));
