import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSystemList } from '@/hooks/scores/useSystemList';
import type { Score } from '@/utils/music/types';
import { createEngraver, DEFAULT_NOTATION_OPTIONS } from '@/utils/notation/createEngraver';

import { MeasuredView, type Size } from './MeasuredView';
import { SystemView } from './SystemView';
import type { ScoreOverlayProps } from './types';

export interface ScoreViewProps extends ScoreOverlayProps {
  /** A new object causes a new layout. */
  score: Score;
  showNoteNames?: boolean;
}

/** Systems are only ever appended, so the list needs no scroll anchoring. */
const SCROLL_ANCHORING = { disabled: true };

/** A tablet spends its width on larger notes, which are easier to read from a music stand. */
const TABLET_MAGNIFICATION = 1.3;
const MIN_TABLET_SIDE_POINTS = 700;

/** A whole score that fills its parent, scrolls, and follows the cursor. */
export function ScoreView(props: ScoreViewProps): ReactElement {
  return (
    <MeasuredView style={styles.container}>
      {(size) => <SystemList {...props} {...size} />}
    </MeasuredView>
  );
}

function SystemList({
  score,
  width,
  height,
  showNoteNames = false,
  ...overlayProps
}: ScoreViewProps & Size): ReactElement {
  const windowSize = useWindowDimensions();
  const isTablet = Math.min(windowSize.width, windowSize.height) >= MIN_TABLET_SIDE_POINTS;
  const magnification = isTablet ? TABLET_MAGNIFICATION : 1;
  const engraver = useMemo(
    () =>
      createEngraver(score, width, { ...DEFAULT_NOTATION_OPTIONS, showNoteNames, magnification }),
    [score, width, showNoteNames, magnification],
  );
  const listProps = useSystemList(engraver, height, overlayProps.cursorNoteIndex);

  return (
    <FlashList
      {...listProps}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // Without it, Android gives every drag to a scrolling screen around the score.
      nestedScrollEnabled
      // The key stops a recycled cell from animating verdicts that its new system already has.
      renderItem={({ item: systemIndex }) => (
        <SystemView key={systemIndex} system={engraver.getSystem(systemIndex)} {...overlayProps} />
      )}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
