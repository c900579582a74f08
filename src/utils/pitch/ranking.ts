import { type HarmonicFit, isSameNote } from './harmonicFit';

export interface RankedFit {
  fit: HarmonicFit;
  /** Salience by which this candidate trails the best, recent frames included; 0 for the best. */
  deficit: number;
}

/** Share of a candidate's deficit that carries into the next frame. */
const DEFICIT_DECAY = 0.75;
/** The most that the past can cost. It settles near ties, but never outweighs a clear new note. */
const MAX_CARRIED_DEFICIT = 0.13;

/** Orders `fits`, best first. `previousRanking` is the result for the preceding frame. */
export function rankFits(
  fits: readonly HarmonicFit[],
  previousRanking: readonly RankedFit[],
): RankedFit[] {
  const closeCandidates = previousRanking.filter(
    ({ deficit }) => DEFICIT_DECAY * deficit < MAX_CARRIED_DEFICIT,
  );
  const scores = fits.map((fit) => {
    const previous = closeCandidates.find((candidate) => isSameNote(candidate.fit, fit));
    return fit.salience - (previous ? DEFICIT_DECAY * previous.deficit : MAX_CARRIED_DEFICIT);
  });
  const bestScore = Math.max(...scores);
  return fits
    .map((fit, index) => ({ fit, deficit: bestScore - scores[index] }))
    .sort((left, right) => left.deficit - right.deficit);
}
