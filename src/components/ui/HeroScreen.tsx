import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { HeroBackground } from './HeroBackground';

interface HeroScreenProps {
  overline: string;
  title: string;
  /** A button in the top corner. */
  leading?: ReactNode;
  /** Makes the header fill the spare height. */
  artwork?: ReactNode;
  /** Stays below the content: the primary action. */
  footer?: ReactNode;
  children: ReactNode;
}

const COMPACT_WINDOW_HEIGHT = 660;

/** A scrolling screen whose branded header extends behind the status bar. */
export function HeroScreen({
  overline,
  title,
  leading,
  artwork,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasArtwork = artwork !== undefined;
  const sideInset = Math.max(insets.left, insets.right);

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
          <View style={[styles.column(sideInset), styles.heroContent(isCompact)]}>
            {artwork}
            <View style={styles.overlineGroup(isCompact)}>
              {leading}
              <AppText variant="overline" color="onHeroSecondary">
                {overline}
              </AppText>
            </View>
            <AppText variant="title" color="onHero" role="heading">
              {title}
            </AppText>
          </View>
        </View>
        <View
          style={[
            styles.column(sideInset),
            styles.content(hasArtwork, isCompact),
            !footer && styles.bottomEdge(insets.bottom),
          ]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View style={[styles.column(sideInset), styles.footer, styles.bottomEdge(insets.bottom)]}>
          {footer}
        </View>
      )}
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
  column: (sideInset: number) => ({
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth + 2 * sideInset,
    alignSelf: 'center',
    paddingHorizontal: theme.sizes.screenMargin + sideInset,
  }),
  heroContent: (isCompact: boolean) => ({
    flexGrow: 1,
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    paddingBottom: isCompact ? theme.spacing.md : theme.spacing.xl,
  }),
  overlineGroup: (isCompact: boolean) => ({
    flexDirection: isCompact ? 'row' : 'column',
    alignItems: isCompact ? 'center' : 'flex-start',
    rowGap: theme.spacing.xl,
    columnGap: theme.spacing.md,
  }),
  content: (hasArtwork: boolean, isCompact: boolean) => ({
    flexGrow: hasArtwork ? 0 : 1,
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    paddingTop: isCompact ? theme.spacing.sm : theme.spacing.md,
  }),
  footer: { gap: theme.spacing.xs, paddingTop: theme.spacing.sm },
  bottomEdge: (bottomInset: number) => ({ paddingBottom: bottomInset + theme.spacing.sm }),
  statusBarCover: (height: number) => ({
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height,
    backgroundColor: theme.colors.varnish,
  }),
}));
