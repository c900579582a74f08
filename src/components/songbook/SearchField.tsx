import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_TITLE_LENGTH } from '@/utils/music/limits';

interface SearchFieldProps {
  query: string;
  onQueryChange: (query: string) => void;
}

export function SearchField({ query, onQueryChange }: SearchFieldProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={20} color="textSecondary" />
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
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.field,
    color: theme.colors.text,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.body.fontSize,
  },
}));
