import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { MAX_TITLE_LENGTH } from '@/utils/music/limits';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export function SearchField({ query, onQueryChange }: SearchFieldProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View style={styles.field}>
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={20} color="textSecondary" />
      </View>
      <TextInput
        role="searchbox"
        accessibilityLabel="Search the songbook"
        placeholder="Title or composer"
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.accent}
        value={query}
        onChangeText={onQueryChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel="Clear search"
            onPress={() => onQueryChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    justifyContent: 'center',
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.surfaceMuted,
  },
  searchIcon: { position: 'absolute', left: theme.spacing.md },
  // Covers the whole field, so that a tap on the icon focuses it too.
  input: {
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.sizes.touchTarget,
    borderRadius: theme.radii.field,
    color: theme.colors.text,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.body.fontSize,
  },
  clearButton: { position: 'absolute', right: 0 },
}));
