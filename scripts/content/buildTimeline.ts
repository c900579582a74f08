import { createClefFields, createNote } from '@/utils/music/score';
import type { Chord, Note, Score } from '@/utils/music/types';

import { createBarError, TICKS_PER_QUARTER, type WrittenBar, type WrittenEvent } from './abcTypes';
import { countPickupTicks } from './barLengths';

export interface TimedEvent extends WrittenEvent {
  startTicks: number;
  bar: WrittenBar;
}

export type Timeline = Pick<
  Score,
  | 'notes'
  | 'chords'
  | 'pickupBeats'
  | 'clef'
  | 'clefChanges'
  | 'keySig'
  | 'keyChanges'
  | 'timeSig'
  | 'meterChanges'
>;

/** Concatenates `bars` into the notes, chords and signature changes of a score. */
export function buildTimeline(bars: readonly WrittenBar[]): Timeline {
  const events = listTimedEvents(bars);
  const clefChanges = listChanges(events, (event) => event.clef).map(([startBeat, clef]) => ({
    startBeat,
    clef,
  }));
  const chords = listChords(events);

  return {
    notes: listNotes(mergeTies(events)),
    chords: chords.length > 0 ? chords : null,
    pickupBeats: countPickupTicks(bars[0]) / TICKS_PER_QUARTER,
    ...createClefFields(clefChanges),
    keySig: bars[0].keySig,
    keyChanges: listChanges(events, (event) => event.bar.keySig)
      .slice(1)
      .map(([startBeat, keySig]) => ({ startBeat, keySig })),
    timeSig: bars[0].timeSig,
    meterChanges: listChanges(events, (event) => event.bar.timeSig)
      .slice(1)
      .map(([startBeat, timeSig]) => ({ startBeat, timeSig })),
  };
}

export function listTimedEvents(bars: readonly WrittenBar[]): TimedEvent[] {
  const events: TimedEvent[] = [];
  let startTicks = 0;
  for (const bar of bars) {
    for (const event of bar.events) {
      events.push({ ...event, startTicks, bar });
      startTicks += event.durationTicks;
    }
  }
  return events;
}

/** Returns `[startBeat, value]` for the first event and wherever the value changes. */
function listChanges<T>(
  events: readonly TimedEvent[],
  getValue: (event: TimedEvent) => T,
): [number, T][] {
  return events
    .filter((event, index) => index === 0 || getValue(event) !== getValue(events[index - 1]))
    .map((event) => [event.startTicks / TICKS_PER_QUARTER, getValue(event)]);
}

/** Each chord lasts until the next one, or until the end of the score. */
function listChords(events: readonly TimedEvent[]): Chord[] {
  const lastEvent = events[events.length - 1];
  const endTicks = lastEvent.startTicks + lastEvent.durationTicks;
  return events
    .flatMap(({ chordSymbol, startTicks }) =>
      chordSymbol ? { symbol: chordSymbol, startTicks } : [],
    )
    .map(({ symbol, startTicks }, index, chords) => ({
      symbol,
      startBeat: startTicks / TICKS_PER_QUARTER,
      durationBeats: ((chords[index + 1]?.startTicks ?? endTicks) - startTicks) / TICKS_PER_QUARTER,
    }));
}

export function mergeTies(events: readonly TimedEvent[]): TimedEvent[] {
  const mergedEvents: TimedEvent[] = [];
  for (const event of events) {
    const previousEvent = mergedEvents.at(-1);
    if (!previousEvent?.startsTie) {
      mergedEvents.push({ ...event });
    } else if (event.note?.midi !== previousEvent.note?.midi) {
      throw createBarError(event.bar.number, 'a tie must join two notes of the same pitch');
    } else {
      previousEvent.durationTicks += event.durationTicks;
      previousEvent.startsTie = event.startsTie;
      previousEvent.startsSlur ||= event.startsSlur;
      previousEvent.endsSlur ||= event.endsSlur;
    }
  }
  return mergedEvents;
}

function listNotes(events: readonly TimedEvent[]): Note[] {
  const notes: Note[] = [];
  let slurStartBar: WrittenBar | undefined;
  for (const event of events) {
    if (!event.note) continue;
    const slur = getSlurRole(event, slurStartBar !== undefined);
    if (slur === 'start') slurStartBar = event.bar;
    if (slur === 'stop') slurStartBar = undefined;
    notes.push(
      createNote({
        ...event.note,
        ...(slur && { slur }),
        startBeat: event.startTicks / TICKS_PER_QUARTER,
        durationBeats: event.durationTicks / TICKS_PER_QUARTER,
      }),
    );
  }
  if (slurStartBar) throw createBarError(slurStartBar.number, 'a slur is not closed');
  return notes;
}

/** A slur is one bow stroke, so slurs can neither nest nor share a note. */
function getSlurRole({ startsSlur, endsSlur, bar }: TimedEvent, isSlurOpen: boolean): Note['slur'] {
  if (startsSlur && (isSlurOpen || endsSlur)) {
    throw createBarError(bar.number, 'a slur must cover two or more notes and no other slur');
  }
  if (startsSlur) return 'start';
  if (!isSlurOpen) return undefined;
  return endsSlur ? 'stop' : 'continue';
}
