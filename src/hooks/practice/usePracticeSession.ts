import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { NO_LIVE_PASS, useLivePassStore } from '@/context/livePassStore';
import { useServices } from '@/context/ServicesProvider';
import { type PracticeRun, startPracticeRun } from '@/services/audio/practiceRun';
import { getMicrophoneProblem } from '@/services/audio/problems';
import { isSustainedExercise } from '@/services/catalog/lessonCatalog';
import type { Score } from '@/utils/music/types';
import {
  createPracticeState,
  type PracticeAction,
  type PracticeOptions,
  type PracticeState,
  reducePracticeState,
} from '@/utils/practice/practiceState';
import type { RunActivity } from '@/utils/practice/types';

import { usePrefs } from '../settings/usePrefs';
import { useForegroundEffect } from '../shell/useForegroundEffect';
import { useSavePass } from './useSavePass';

export type PracticeDispatch = (action: PracticeAction) => void;

export interface PracticeControls {
  state: PracticeState;
  dispatch: PracticeDispatch;
}

interface PracticeSessionControls extends PracticeControls {
  skipNote: () => void;
}

/** Holds the Practice screen's state, runs the audio that it calls for, and saves each pass. */
export function usePracticeSession(
  score: Score,
  options: PracticeOptions,
): PracticeSessionControls {
  const { audio, createId } = useServices();
  const { prefs } = usePrefs();
  const savePass = useSavePass();
  // A store, unlike component state, still takes the last pass while the screen unmounts.
  const [store] = useState(() => createStore(() => createPracticeState(score, options)));
  const state = useStore(store);
  const runRef = useRef<PracticeRun | null>(null);

  const dispatch = useCallback<PracticeDispatch>(
    (action) => store.setState((current) => reducePracticeState(current, action), true),
    [store],
  );

  const startRun = useEffectEvent((activity: RunActivity): PracticeRun => {
    const startedAt = new Date();
    const { confidenceThreshold } = prefs;
    const settings = {
      ...store.getState(),
      activity,
      tuning: prefs,
      confidenceThreshold,
      isSustained: isSustainedExercise(score.id),
    };
    return startPracticeRun(audio, settings, {
      onProgress: (plan, progress) => useLivePassStore.setState({ plan, progress }),
      onPassEnd(result) {
        if (activity !== 'listen') {
          const stateBeforePass = store.getState();
          dispatch({ type: 'passEnded', result, attemptId: createId(), startedAt });
          savePass(stateBeforePass, store.getState());
        }
      },
      onStop: (reason) =>
        dispatch({ type: 'runStopped', problem: reason && getMicrophoneProblem(reason) }),
    });
  });

  useEffect(() => {
    if (state.activity === null) {
      return undefined;
    }
    const run = startRun(state.activity);
    runRef.current = run;
    return () => {
      run.stop();
      useLivePassStore.setState(NO_LIVE_PASS);
    };
  }, [state.activity]);

  useFocusEffect(useCallback(() => () => dispatch({ type: 'runStopped' }), [dispatch]));
  usePermissionCheck(state.mode !== 'reading', dispatch);

  return { state, dispatch, skipNote: () => runRef.current?.skipNote() };
}

/** Asks before Play is pressed, and checks again when the player returns from Settings. */
function usePermissionCheck(needsMicrophone: boolean, dispatch: PracticeDispatch): void {
  const { audio } = useServices();

  useEffect(() => {
    if (needsMicrophone) {
      void audio
        .requestPermission()
        .then((permission) =>
          dispatch({ type: 'permissionChecked', isGranted: permission === 'granted' }),
        );
    }
  }, [audio, dispatch, needsMicrophone]);

  useForegroundEffect(
    useCallback(
      async () => dispatch({ type: 'permissionChecked', isGranted: await audio.hasPermission() }),
      [audio, dispatch],
    ),
  );
}
