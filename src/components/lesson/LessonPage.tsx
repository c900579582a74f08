import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepIndicator } from '../ui/StepIndicator';
import { TextLink } from '../ui/TextLink';

export interface Pagination {
  lessonTitle: string;
  /** A step's index, or `stepCount` for the exercise. */
  pageIndex: number;
  stepCount: number;
  setPageIndex: (pageIndex: number) => void;
}

interface LessonPageProps {
  title: string;
  text: string;
  pagination: Pagination;
  primaryButton: ReactNode;
  /** Feedback and secondary buttons, which stay in view above the primary button. */
  controls?: ReactNode;
  children: ReactNode;
}

/** With large text the controls scroll, so that they cannot push the primary button off screen. */
const MAX_CONTROLS_HEIGHT_FRACTION = 0.45;

/** The layout that every page of a lesson shares. */
export function LessonPage({
  title,
  text,
  pagination,
  primaryButton,
  controls,
  children,
}: LessonPageProps): ReactElement {
  const { pageIndex, setPageIndex } = pagination;
  const maxControlsHeight = MAX_CONTROLS_HEIGHT_FRACTION * useWindowDimensions().height;
  const overline = formatOverline(pagination);

  useAnnouncement(`${overline}. ${title}`);

  const footer = (
    <View style={styles.stack}>
      {controls && (
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: maxControlsHeight }}>
          <View style={styles.stack}>{controls}</View>
        </ScrollView>
      )}
      <View style={styles.navigation}>
        {pageIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            size={52}
            accessibilityLabel="Previous step"
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        <View style={styles.primaryButton}>{primaryButton}</View>
      </View>
    </View>
  );

  return (
    <Screen header={<LessonHeader {...pagination} />} footer={footer}>
      <View style={styles.stack}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
      {children}
    </Screen>
  );
}

function LessonHeader({
  lessonTitle,
  pageIndex,
  stepCount,
  setPageIndex,
}: Pagination): ReactElement {
  if (pageIndex === stepCount) {
    return <ScreenHeader exitKind="close" title={lessonTitle} />;
  }
  return (
    <ScreenHeader
      exitKind="close"
      trailing={<TextLink label="To exercise" onPress={() => setPageIndex(stepCount)} />}
    >
      <StepIndicator stepNumber={pageIndex + 1} stepCount={stepCount} />
    </ScreenHeader>
  );
}

function formatOverline({ lessonTitle, pageIndex, stepCount }: Pagination): string {
  if (pageIndex === stepCount) {
    return 'Exercise';
  }
  const stepLabel = `Step ${pageIndex + 1} of ${stepCount}`;
  return pageIndex === 0 ? `${stepLabel} · ${lessonTitle}` : stepLabel;
}

const styles = StyleSheet.create((theme) => ({
  stack: { gap: theme.spacing.sm },
  navigation: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  primaryButton: { flex: 1 },
}));
