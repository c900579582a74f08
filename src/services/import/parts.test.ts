import { isCelloName } from './parts';

test.each([
  'Violoncelle',
  'Violonchelo',
  'Violončelo',
  'Celli',
  'Cselló',
  'Çello',
  'Виолончели',
  'チェロ',
  '첼로',
  'Vc1',
  'V.C.',
  'Vlc. II',
  'Vcllo',
  'solo_cello',
  'SoloCello',
  'strings.cello',
])('"%s" names a cello', (name) => {
  expect(isCelloName(name)).toBe(true);
});

test.each(['Violon', 'Violone', 'Viola', 'Celesta', 'Marcello', 'Violin sul ponticello', 'Voc.'])(
  '"%s" does not name a cello',
  (name) => {
    expect(isCelloName(name)).toBe(false);
  },
);
