import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/services/storage/repositories';
import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { getCurrentImportCount, type ImportCount } from '@/utils/entitlement/importCount';
import type { IdeaWithScore } from '@/utils/ideas/types';

export type IdeaDraft = Pick<IdeaWithScore, 'score' | 'source' | 'originalFileName'>;

/** Each action rejects when its write fails, and then leaves the ideas and the count unchanged. */
export interface IdeaState {
  importCount: ImportCount | null;
  /** Increases with each change to the stored ideas, so that lists can reload on it. */
  revision: number;
  loadImportCount(): Promise<void>;
  /** Gives the score its id, counts the import and resolves to that id. */
  createIdea(draft: IdeaDraft): Promise<string>;
  renameIdea(scoreId: string, title: string): Promise<void>;
  deleteIdea(scoreId: string): Promise<void>;
}

export function createIdeaStore(
  repositories: Repositories,
  createId: () => string,
): StoreApi<IdeaState> {
  const enqueue = createTaskQueue();

  return createStore<IdeaState>((set, get) => {
    function runMutation<Result>(mutate: () => Promise<Result>): Promise<Result> {
      return enqueue(async () => {
        const result = await mutate();
        set({ revision: get().revision + 1 });
        return result;
      });
    }

    return {
      importCount: null,
      revision: 0,

      loadImportCount: () =>
        runMutation(async () => set({ importCount: await repositories.importCount.load() })),

      createIdea: (draft) =>
        runMutation(async () => {
          const idea = buildIdea(draft, `idea-${createId()}`, get().importCount);
          const importCount = { month: idea.importMonth, count: idea.importOrdinal };
          try {
            await repositories.ideas.saveIdea(idea);
            await repositories.importCount.save(importCount);
          } catch (error) {
            await repositories.ideas.deleteIdea(idea.scoreId);
            throw error;
          }
          set({ importCount });
          return idea.scoreId;
        }),

      renameIdea: (scoreId, title) =>
        runMutation(async () => {
          const idea = await repositories.ideas.getIdea(scoreId);
          if (!idea) {
            throw new Error(`No readable idea has scoreId "${scoreId}"`);
          }
          const updatedAt = new Date().toISOString();
          await repositories.ideas.saveIdea({
            ...idea,
            updatedAt,
            score: { ...idea.score, title },
          });
        }),

      deleteIdea: (scoreId) => runMutation(() => repositories.ideas.deleteIdea(scoreId)),
    };
  });
}

function buildIdea(
  draft: IdeaDraft,
  scoreId: string,
  importCount: ImportCount | null,
): IdeaWithScore {
  const now = new Date();
  const createdAt = now.toISOString();
  const { month, count } = getCurrentImportCount(importCount, now);
  return {
    ...draft,
    scoreId,
    importMonth: month,
    importOrdinal: count + 1,
    updatedAt: createdAt,
    score: {
      ...draft.score,
      id: scoreId,
      kind: 'idea',
      tier: 'free',
      ownerCreated: true,
      createdAt,
    },
  };
}
