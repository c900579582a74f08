import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLiveHumStore } from '@/context/liveHumStore';
import { describeHumProgress, formatElapsedTime } from '@/utils/hum/humText';
import { MAX_HUM_DURATION_SEC } from '@/utils/hum/limits';

import { AppText } from '../ui/AppText';

export function HumTimer({ isRecording }: { isRecording: boolean }): ReactElement {
  const secondCount = useLiveHumStore(({ elapsedSec }) => Math.floor(elapsedSec));
  const noteCount = useLiveHumStore(({ notes }) => notes.length);
  const caption = isRecording
    ? describeHumProgress(noteCount)
    : `Up to ${MAX_HUM_DURATION_SEC} seconds`;

  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={isRecording ? `${secondCount} ${caption}` : caption}
    >
      <AppText
        variant="display"
        color={isRecording ? 'text' : 'textSecondary'}
        isCentered
        isTabular
      >
        {formatElapsedTime(secondCount)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered isTabular>
        {caption}
      </AppText>
    </View>
  );
}
