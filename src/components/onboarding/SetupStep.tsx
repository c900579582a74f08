import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepIndicator } from '../ui/StepIndicator';

interface SetupStepProps {
  stepNumber: number;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

const STEP_COUNT = 3;

export function SetupStep({
  stepNumber,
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
    <Screen header={header} footer={footer}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingTop: theme.spacing.md },
}));
