export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "+18", "−18" with a true minus sign, or "0". */
export function formatSignedInteger(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  const sign = value < 0 ? '−' : '+';
  return magnitude === 0 ? '0' : `${sign}${magnitude}`;
}

/** Returns "1 note was" or "3 notes were". */
export function formatNoteSubject(noteCount: number): string {
  return noteCount === 1 ? '1 note was' : `${noteCount} notes were`;
}

/** Returns "54 seconds" or "2 min 5 s". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) {
    return durationSec === 1 ? '1 second' : `${durationSec} seconds`;
  }
  return `${Math.floor(durationSec / 60)} min ${durationSec % 60} s`;
}
