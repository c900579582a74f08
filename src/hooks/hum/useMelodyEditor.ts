import { useState } from 'react';

import type { Melody } from '@/utils/arrangement/types';
import { editNote, type NoteEdit } from '@/utils/hum/editNote';
import type { Note } from '@/utils/music/types';

import { useNotePlayback } from '../audio/useNotePlayback';

interface EditorState {
  melody: Melody;
  selectedIndex: number;
  /** The state before the last change to `melody`. */
  previous: EditorState | null;
}

export interface MelodyEditor {
  melody: Melody;
  selectedIndex: number;
  canUndo: boolean;
  selectNote: (noteIndex: number) => void;
  canApplyEdit: (edit: NoteEdit) => boolean;
  applyEdit: (edit: NoteEdit) => void;
  /** For a change to the whole melody that keeps its number of notes. */
  replaceMelody: (melody: Melody) => void;
  undoChange: () => void;
}

/** One beat at this tempo, 0.4 s, is enough to recognise a pitch. */
const PREVIEW_TEMPO_BPM = 150;

/** Edits a melody with unlimited undo, and sounds a note when it is selected or its pitch changes. */
export function useMelodyEditor(initialMelody: Melody): MelodyEditor {
  const [state, setState] = useState<EditorState>({
    melody: initialMelody,
    selectedIndex: 0,
    previous: null,
  });
  const { melody, selectedIndex, previous } = state;
  const { play } = useNotePlayback();

  function previewNote(note: Note): void {
    play({ notes: [{ ...note, durationBeats: 1 }], tempo: PREVIEW_TEMPO_BPM, beatUnit: 1 });
  }

  function applyEdit(edit: NoteEdit): void {
    const editedMelody = editNote(melody, selectedIndex, edit);
    if (!editedMelody) {
      return;
    }
    const nextIndex = Math.min(selectedIndex, editedMelody.notes.length - 1);
    setState({ melody: editedMelody, selectedIndex: nextIndex, previous: state });
    if (edit === 'lower' || edit === 'raise') {
      previewNote(editedMelody.notes[nextIndex]);
    }
  }

  return {
    melody,
    selectedIndex,
    canUndo: previous !== null,
    selectNote(noteIndex) {
      setState({ ...state, selectedIndex: noteIndex });
      previewNote(melody.notes[noteIndex]);
    },
    canApplyEdit: (edit) => editNote(melody, selectedIndex, edit) !== null,
    applyEdit,
    replaceMelody: (nextMelody) => setState({ ...state, melody: nextMelody, previous: state }),
    undoChange: () => setState(previous ?? state),
  };
}
