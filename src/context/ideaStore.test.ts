import { randomUUID } from 'node:crypto';

import { createRepositories } from '@/services/storage/repositories';

import { createFakeStorage } from '../../test/support/fakes/fakeStorage';
import { createTestScore } from '../../test/support/music/scores';
import { createIdeaStore, type IdeaDraft } from './ideaStore';

const DRAFT: IdeaDraft = {
  score: createTestScore('D3 E3 F#3'),
  source: 'hum',
  originalFileName: null,
};

function createFixture() {
  const storage = createFakeStorage();
  const { getState } = createIdeaStore(createRepositories(storage), randomUUID);
  return { storage, getState };
}

test('deleting an idea does not give back its import', async () => {
  const { getState } = createFixture();

  await getState().deleteIdea(await getState().createIdea(DRAFT));

  expect(getState().importCount?.count).toBe(1);
});

test.each([0, 1])('a save that fails at write %d stores nothing', async (failingIndex) => {
  const { storage, getState } = createFixture();
  storage.shouldFailWrite = (writeIndex) => writeIndex === failingIndex;

  await expect(getState().createIdea(DRAFT)).rejects.toThrow();

  expect(storage.entries.size).toBe(0);
});
