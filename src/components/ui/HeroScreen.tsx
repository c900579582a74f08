import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { HeroBackground } from './HeroBackground';

interface HeroScreenProps {
  overline: string;
  title: string;
  /** A button in the top corner. */
  leading?: ReactNode;
  /** Takes the place of `leading`, and makes the header fill the spare height. */
  artwork?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen whose branded header extends behind the status bar. */
export function HeroScreen({
  overline,
  title,
  leading,
  artwork,
  children,
}: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasArtwork = artwork !== undefined;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1 }}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      >
        <View style={styles.hero(insets.top, hasArtwork)}>
          <HeroBackground />
          <View style={[styles.column, styles.heroContent]}>
            {artwork ?? <View style={styles.leading}>{leading}</View>}
            <AppText variant="overline" color="onHeroSecondary">
              {overline}
            </AppText>
            <AppText variant="title" color="onHero" role="heading">
              {title}
            </AppText>
          </View>
        </View>
        <View style={[styles.column, styles.content(insets.bottom, hasArtwork)]}>{children}</View>
      </ScrollView>
      {isScrolled && <View style={styles.statusBarCover(insets.top)} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  hero: (topInset: number, hasArtwork: boolean) => ({
    flexGrow: hasArtwork ? 1 : 0,
    paddingTop: topInset,
    backgroundColor: theme.colors.heroEnd,
  }),
  column: {
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: theme.sizes.screenMargin,
  },
  heroContent: {
    flexGrow: 1,
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xl,
  },
  leading: {
    minHeight: theme.sizes.touchTarget,
    alignItems: 'flex-start',
    marginBottom: theme.spacing.md,
  },
  content: (bottomInset: number, hasArtwork: boolean) => ({
    flexGrow: hasArtwork ? 0 : 1,
    justifyContent: 'space-between',
    gap: theme.spacing.xl,
    paddingTop: theme.spacing.xl,
    paddingBottom: bottomInset + theme.spacing.sm,
  }),
  statusBarCover: (height: number) => ({
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height,
    backgroundColor: theme.colors.varnish,
  }),
}));
