import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StepIndicator } from '@/components/ui/StepIndicator';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';

export interface Pagination {
  pageIndex: number;
  /** The steps plus the exercise, which is the last page. */
  pageCount: number;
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
  const { pageIndex, pageCount, setPageIndex } = pagination;
  const maxControlsHeight = MAX_CONTROLS_HEIGHT_FRACTION * useWindowDimensions().height;
  const exercisePageIndex = pageCount - 1;
  const isExercise = pageIndex === exercisePageIndex;
  const overline = isExercise ? 'Exercise' : `Step ${pageIndex + 1} of ${pageCount}`;

  useAnnouncement(`${overline}. ${title}`);

  const header = (
    <ScreenHeader
      exitKind="close"
      trailing={
        !isExercise && (
          <TextLink label="To exercise" onPress={() => setPageIndex(exercisePageIndex)} />
        )
      }
    >
      <StepIndicator stepNumber={pageIndex + 1} stepCount={pageCount} />
    </ScreenHeader>
  );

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
    <Screen header={header} footer={footer}>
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

const styles = StyleSheet.create((theme) => ({
  stack: { gap: theme.spacing.sm },
  navigation: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  primaryButton: { flex: 1 },
}));
