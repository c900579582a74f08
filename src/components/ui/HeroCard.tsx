import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { HeroBackground } from './HeroBackground';

interface HeroCardProps {
  overline: string;
  title: string;
  detail?: string;
  /** The card's action, usually a `Button` with the `onHero` variant. */
  children?: ReactNode;
}

export function HeroCard({ overline, title, detail, children }: HeroCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <HeroBackground />
      <View style={styles.text}>
        <AppText variant="overline" color="onHeroSecondary">
          {overline}
        </AppText>
        <AppText variant="headline" color="onHero" role="heading">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color="onHeroSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.spacing.lg,
    padding: theme.spacing.xl,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.heroEnd,
    overflow: 'hidden',
  },
  text: { gap: theme.spacing.sm, maxWidth: '86%' },
  action: { alignItems: 'flex-start' },
}));
