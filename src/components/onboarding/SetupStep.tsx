import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { ArtworkFrame } from '../ui/ArtworkFrame';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepIndicator } from '../ui/StepIndicator';

interface SetupStepProps {
  stepNumber: number;
  illustration: ReactNode;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

const STEP_COUNT = 3;

export function SetupStep({
  stepNumber,
  illustration,
  title,
  description,
  footer,
  children,
}: SetupStepProps): ReactElement {
  const header = (
    <ScreenHeader>
      <StepIndicator stepNumber={stepNumber} stepCount={STEP_COUNT} />
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={{ gap: 0 }}>
      <ArtworkFrame>{illustration}</ArtworkFrame>
      <View style={styles.introduction}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: { gap: theme.spacing.sm, paddingBottom: theme.spacing.lg },
}));
