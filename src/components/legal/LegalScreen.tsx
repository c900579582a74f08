import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface LegalScreenProps {
  title: string;
  headline: string;
  sections: readonly { heading: string; text: string }[];
}

export function LegalScreen({ title, headline, sections }: LegalScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <AppText variant="headline">{headline}</AppText>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="subheading" role="heading">
            {heading}
          </AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.xs, paddingTop: theme.spacing.sm },
}));
