import { darkColors, lightColors } from './colors';

/** WCAG 2.2, level AA: success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceMuted'];

const TEXT_PAIRS = [
  ...listPairs(['text', 'textSecondary', 'accent'], [...SURFACES, 'accentMuted']),
  ...listPairs(['inTune', 'offPitchText', 'unsureText'], SURFACES),
  ...listPairs(['onHero', 'onHeroSecondary'], ['heroStart', 'heroEnd']),
  ...listPairs(['onHero'], ['varnish', 'tileGreen', 'tileOchre', 'tileBlue', 'tilePlum']),
  ...listPairs(['onEbony'], ['ebony', 'ebonyLight']),
  ...listPairs(
    ['ebonyDark'],
    ['accentOnEbony', 'inTuneOnEbony', 'offPitchOnEbony', 'bone', 'steel'],
  ),
  ['onAccent', 'accent'],
];

const GRAPHIC_PAIRS = [
  // An assessed note can lie under the cursor, which is `accentMuted`.
  ...listPairs(['inTune', 'offPitch', 'unsure'], ['background', 'surface', 'accentMuted']),
  ...listPairs(['onVerdict'], ['inTune', 'offPitch', 'unsure', 'accent']),
  ...listPairs(['steel', 'accentOnEbony', 'inTuneOnEbony', 'offPitchOnEbony'], ['ebony']),
];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

/** Returns the relative luminance of a colour given as #RRGGBB. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('text in %s on %s has AA contrast', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(GRAPHIC_PAIRS)('a graphic in %s on %s has AA contrast', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});
