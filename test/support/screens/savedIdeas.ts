import type { Repositories } from '@/services/storage/repositories';

import { advanceTime, pressButton } from './renderApp';

/** Presses Save on a review screen and waits until the idea is stored. */
export async function pressSave() {
  await pressButton('Save');
  await advanceTime(100);
}

export async function listSavedScores({ repositories }: { repositories: Repositories }) {
  const { values } = await repositories.ideas.listIdeas();
  return Promise.all(
    values.map(async ({ scoreId }) => (await repositories.ideas.getIdea(scoreId))?.score),
  );
}
