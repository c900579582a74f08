import { MIN_TEMPO_BPM } from '../music/limits';

const PRESETS = [
  { label: 'Slow', fraction: 0.6 },
  { label: 'Steady', fraction: 0.8 },
  { label: 'As written', fraction: 1 },
];

/** Leaves out a preset that is slower than the metronome can run. */
export function listTempoPresets(writtenTempo: number): { label: string; tempo: number }[] {
  return PRESETS.map(({ label, fraction }) => ({
    label,
    tempo: Math.round(fraction * writtenTempo),
  })).filter(({ tempo }) => tempo >= MIN_TEMPO_BPM);
}
