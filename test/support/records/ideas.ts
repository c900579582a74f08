import { createIdeaStore, type IdeaDraft } from '@/context/ideaStore';
import type { Repositories } from '@/services/storage/repositories';
import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';

import { createTestScore } from '../music/scores';

interface IdeaFields {
  title: string;
  keySig?: string;
  source?: IdeaDraft['source'];
}

/** Saves ideas through the app's own store, so that each counts as one of this month's imports. */
export async function saveTestIdeas(repositories: Repositories, ideas: readonly IdeaFields[]) {
  let ideaCount = 0;
  const store = createIdeaStore(repositories, () => String(++ideaCount));
  for (const { source = 'file', ...scoreFields } of ideas) {
    const score = addFingeringAndBowing(createTestScore('D3 E3 F#3 G3 A3:2 D3:2', scoreFields));
    await store.getState().createIdea({ score, source, originalFileName: null });
  }
}
