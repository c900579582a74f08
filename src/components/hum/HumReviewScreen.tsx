import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useNotePlayback } from '@/hooks/audio/useNotePlayback';
import type { NotePlayback } from '@/hooks/audio/useNotePlayback';
import type { RecordedHum } from '@/hooks/hum/useHumRecorder';
import { useMelodyEditor } from '@/hooks/hum/useMelodyEditor';
import { useSaveIdea } from '@/hooks/ideas/useSaveIdea';
import type { IdeaSaver } from '@/hooks/ideas/useSaveIdea';
import { useTitleForm } from '@/hooks/ideas/useTitleForm';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { useCurrentDate } from '@/hooks/shell/useCurrentDate';
import { createDraftScore } from '@/utils/arrangement/createIdeaScore';
import { suggestHumTitle } from '@/utils/hum/humText';

import { OutputBusyNotice } from '../audio/OutputBusyNotice';
import { PlaybackButton } from '../audio/PlaybackButton';
import { DiscardGuard } from '../ideas/DiscardGuard';
import { DraftScoreCard } from '../ideas/DraftScoreCard';
import { TitleField } from '../ideas/TitleField';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { HumReviewHeader } from './HumReviewHeader';
import { MelodyOptions } from './MelodyOptions';
import { NoteEditor } from './NoteEditor';

interface HumReviewScreenProps {
  hum: RecordedHum;
  onDiscard: () => void;
}

export function HumReviewScreen({ hum, onDiscard }: HumReviewScreenProps): ReactElement {
  const { showNoteNames } = usePrefs().prefs;
  const editor = useMelodyEditor(hum.melody);
  const draft = useMemo(() => createDraftScore(editor.melody), [editor.melody]);
  // Kept out of `draft`, so that dragging the slider does not engrave the score again.
  const [tempo, setTempo] = useState(draft.tempo);
  const form = useTitleForm(suggestHumTitle(useCurrentDate()));
  const saver = useSaveIdea({ source: 'hum', originalFileName: null });
  const playback = useNotePlayback();

  const currentNoteIndex = playback.noteIndex ?? editor.selectedIndex;
  const cursorNoteIndex = useSharedValue(currentNoteIndex);
  useEffect(() => cursorNoteIndex.set(currentNoteIndex), [cursorNoteIndex, currentNoteIndex]);
  // Playback of an earlier draft would move the cursor over the wrong notes.
  useEffect(() => playback.stop, [playback.stop, draft]);

  const playDraft = (): void => playback.play({ ...draft, tempo });
  const submitForm = form.handleSubmit(({ title }) =>
    saver.saveIdea({ ...draft, tempo }, { title }),
  );

  return (
    <Screen
      header={<HumReviewHeader onDiscard={onDiscard} />}
      footer={
        <ReviewActions playback={playback} saver={saver} onPlay={playDraft} onSave={submitForm} />
      }
    >
      {hum.wasInterrupted && (
        <Notice
          tone="status"
          icon={CirclePause}
          message="Listening was interrupted. Here is what you had hummed by then."
        />
      )}
      <TitleField form={form} />
      <MelodyOptions
        editor={editor}
        tempo={tempo}
        suggestedTempo={draft.tempo}
        onTempoChange={setTempo}
      />
      <DraftScoreCard
        caption="Tap a note to hear or correct it"
        score={draft}
        showNoteNames={showNoteNames}
        cursorNoteIndex={cursorNoteIndex}
        onNotePress={editor.selectNote}
      />
      <NoteEditor editor={editor} />
      <DiscardGuard hasUnsavedWork={!saver.isSaved} message="The melody you hummed will be lost." />
    </Screen>
  );
}

interface ReviewActionsProps {
  playback: NotePlayback;
  saver: IdeaSaver;
  onPlay: () => void;
  onSave: () => void;
}

function ReviewActions({ playback, saver, onPlay, onSave }: ReviewActionsProps): ReactElement {
  const { isPlaying, isOutputBusy, stop } = playback;
  return (
    <>
      {isOutputBusy && <OutputBusyNotice />}
      {saver.errorMessage !== undefined && <Notice tone="error" message={saver.errorMessage} />}
      <ButtonRow hasEqualWidths>
        <PlaybackButton isPlaying={isPlaying} onPress={isPlaying ? stop : onPlay} />
        <Button label="Save" isLoading={saver.isSaving} onPress={onSave} />
      </ButtonRow>
    </>
  );
}
