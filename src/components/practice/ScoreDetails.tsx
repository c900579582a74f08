import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import { formatKeyName } from '@/utils/music/keys';
import type { Score } from '@/utils/music/types';

import { AppText } from '../ui/AppText';

/** An exercise names no key, because its key signature need not match its tonic. */
export function ScoreDetails({ score }: { score: Score }): ReactElement {
  const lesson = findLessonByScoreId(score.id);
  const facts = lesson
    ? ['Exercise', lesson.title]
    : [score.composer, score.compositionDate, formatKeyName(score.keySig)];
  const paragraphs = [
    lesson?.exerciseText,
    score.description,
    score.advice,
    score.editionNote,
  ].filter(Boolean);
  return (
    <View style={styles.details}>
      <View>
        <AppText variant="subheading">{score.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {paragraphs.map((text) => (
        <AppText key={text} color="textSecondary">
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  details: { gap: theme.spacing.sm },
}));
