import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
  DEFAULT_CONFIDENCE_THRESHOLD,
  MAX_CONFIDENCE_THRESHOLD,
  MIN_CONFIDENCE_THRESHOLD,
} from '@/utils/pitch/thresholds';

import { AppText } from '../ui/AppText';
import { RowContent } from '../ui/ListRow';
import { Slider } from '../ui/Slider';

interface SensitivitySliderProps {
  confidenceThreshold: number;
  onChange: (confidenceThreshold: number) => void;
}

const THRESHOLD_STEP = 0.05;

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

/** Sensitivity rises as the confidence threshold falls. */
function convertThresholdToStep(confidenceThreshold: number): number {
  return Math.round((MAX_CONFIDENCE_THRESHOLD - confidenceThreshold) / THRESHOLD_STEP);
}

function convertStepToThreshold(stepIndex: number): number {
  return Number((MAX_CONFIDENCE_THRESHOLD - stepIndex * THRESHOLD_STEP).toFixed(2));
}

function describeThreshold(confidenceThreshold: number): string {
  if (confidenceThreshold > DEFAULT_CONFIDENCE_THRESHOLD) {
    return 'Cautious: only very clear notes count, so more are marked unsure.';
  }
  if (confidenceThreshold < DEFAULT_CONFIDENCE_THRESHOLD) {
    return 'Sensitive: rougher notes count too, with more risk of mishearing.';
  }
  return 'Standard: the recommended setting for most rooms and cellos.';
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingBottom: theme.spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
