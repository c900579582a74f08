import type { Viewport } from '../fingering/fingerboardLayout';
import type { LocationStatistics } from './intonation';
import { getLocationOffset } from './pitchSamples';

/** A stretch of the fingerboard that fits one view of the map. */
export interface MapRegion {
  label: string;
  viewport: Viewport;
  locations: LocationStatistics[];
}

const REGIONS = [
  { label: '1st position', startOffset: 0, lastOffset: 6 },
  { label: '4th to 7th', startOffset: 6, lastOffset: 12 },
  { label: 'Thumb', startOffset: 12, lastOffset: 18 },
  { label: 'High thumb', startOffset: 18, lastOffset: Infinity },
];

/** A view always spans a closed hand, and ends early enough to keep its markers far apart. */
const MIN_REGION_SEMITONES = 5;
const END_MARGIN_SEMITONES = 0.9;

/** Returns the regions that hold any of `locations`, from the nut upward, or else the first. */
export function listMapRegions(locations: readonly LocationStatistics[]): MapRegion[] {
  const regions = REGIONS.map(({ label, startOffset, lastOffset }) => {
    const regionLocations = locations.filter((location) => {
      const offset = getLocationOffset(location);
      return offset > startOffset && offset <= lastOffset;
    });
    const endOffset =
      Math.max(startOffset + MIN_REGION_SEMITONES, ...regionLocations.map(getLocationOffset)) +
      END_MARGIN_SEMITONES;
    return { label, viewport: { startOffset, endOffset }, locations: regionLocations };
  });
  const playedRegions = regions.filter((region) => region.locations.length > 0);
  return playedRegions.length > 0 ? playedRegions : [regions[0]];
}
