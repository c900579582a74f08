import path from 'node:path';

import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { writeTextFile } from './files';
import { listRecordings } from './recordings';

const directory = createTemporaryDirectory();

test('a manifest needs no articulation or annotation column', () => {
  writeTextFile(path.join(directory, 'cello/manifest.csv'), 'file,kind,midi\nC2.wav,note,36\n');

  expect(listRecordings(directory)).toMatchObject([
    { source: 'cello', midi: 36, articulation: '', annotationPath: null },
  ]);
});
