import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_CONFIDENCE_THRESHOLD } from '@/utils/pitch/thresholds';
import {
  convertStepToThreshold,
  convertThresholdToStep,
  describeThreshold,
} from '@/utils/prefs/sensitivity';

import { AppText } from '../ui/AppText';
import { RowContent } from '../ui/ListRow';
import { Slider } from '../ui/Slider';

interface SensitivitySliderProps {
  confidenceThreshold: number;
  onChange: (confidenceThreshold: number) => void;
}

export function SensitivitySlider({
  confidenceThreshold,
  onChange,
}: SensitivitySliderProps): ReactElement {
  const currentStep = convertThresholdToStep(confidenceThreshold);
  const maxStep = convertThresholdToStep(MIN_CONFIDENCE_THRESHOLD);
  return (
    <View style={styles.container}>
      <RowContent
        title="Microphone sensitivity"
        subtitle={describeThreshold(confidenceThreshold)}
      />
      <Slider
        accessibilityLabel="Microphone sensitivity"
        value={currentStep}
        min={0}
        max={maxStep}
        valueText={`${currentStep + 1} of ${maxStep + 1}`}
        onChange={(stepIndex) => onChange(convertStepToThreshold(stepIndex))}
      />
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          Cautious
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Sensitive
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingBottom: theme.spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
