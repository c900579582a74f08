import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeScrollInset } from '@/utils/notation/computeScrollInset';
import { type Engraver, SYSTEM_BATCH_SIZE } from '@/utils/notation/createEngraver';

interface SystemListProps {
  ref: RefObject<FlashListRef<number> | null>;
  /** The indices of the systems whose line breaks are known so far. */
  data: number[];
  onLoad: () => void;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  onScrollBeginDrag: () => void;
}

const PREFETCH_SCREEN_COUNT = 1;

/** Returns FlashList props that extend the list as it scrolls and keep the cursor in view. */
export function useSystemList(
  engraver: Engraver,
  viewportHeight: number,
  cursorNoteIndex: SharedValue<number> | undefined,
): SystemListProps {
  const listRef = useRef<FlashListRef<number>>(null);
  const isReducedMotion = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [requestedCount, setRequestedCount] = useState(SYSTEM_BATCH_SIZE);
  const [followedIndex, setFollowedIndex] = useState<number | null>(null);
  const systemCount = engraver.countSystems(requestedCount);
  const data = useMemo(
    () => Array.from({ length: systemCount }, (_, index) => index),
    [systemCount],
  );

  const followNote = useCallback(
    (noteIndex: number) => {
      const systemIndex = noteIndex < 0 ? null : engraver.findSystemIndex(noteIndex);
      setFollowedIndex(systemIndex);
      setRequestedCount((count) => Math.max(count, (systemIndex ?? 0) + SYSTEM_BATCH_SIZE));
    },
    [engraver],
  );

  useAnimatedReaction(
    () => cursorNoteIndex?.get() ?? -1,
    (noteIndex) => scheduleOnRN(followNote, noteIndex),
    [cursorNoteIndex, followNote],
  );

  useEffect(() => {
    const list = listRef.current;
    // After a change of width, `followedIndex` belongs to the old layout until the reaction runs.
    if (list && isLoaded && followedIndex !== null && engraver.hasSystem(followedIndex)) {
      const inset = computeScrollInset(engraver, followedIndex, viewportHeight);
      void list.scrollToIndex({
        index: followedIndex,
        viewOffset: -inset,
        animated: !isReducedMotion,
      });
    }
  }, [engraver, followedIndex, isLoaded, isReducedMotion, viewportHeight]);

  return {
    ref: listRef,
    data,
    onLoad: () => setIsLoaded(true),
    onEndReached: () =>
      setRequestedCount((count) => Math.max(count, systemCount + SYSTEM_BATCH_SIZE)),
    onEndReachedThreshold: PREFETCH_SCREEN_COUNT,
    // The next move of the cursor scrolls back to it, even within the same system.
    onScrollBeginDrag: () => setFollowedIndex(null),
  };
}
