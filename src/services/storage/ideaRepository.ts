import { object, string } from 'yup';

import type { IdeaSummary, IdeaWithScore } from '@/utils/ideas/types';

import type { RecordDecoder, RecordList, RecordStore, RecordType } from './recordStore';
import { countField, monthField, timestampField, validateStrictly } from './schemaFields';
import { decodeScore, encodeScore, storedScoreSchema } from './scoreCodec';

export interface IdeaRepository {
  saveIdea(idea: IdeaWithScore): Promise<void>;
  getIdea(scoreId: string): Promise<IdeaWithScore | null>;
  /** Newest first. */
  listIdeas(): Promise<RecordList<IdeaSummary>>;
  deleteIdea(scoreId: string): Promise<void>;
}

const ideaSchema = object({
  scoreId: string().required(),
  source: string().oneOf(['file', 'hum']).required(),
  originalFileName: string().nullable().defined(),
  importMonth: monthField,
  importOrdinal: countField,
  updatedAt: timestampField,
  score: object().required(),
});

const ideaRecord: RecordType<IdeaWithScore> = {
  name: 'idea',
  version: 1,
  encode: (idea) => ({ ...idea, score: encodeScore(idea.score) }),
  decode(data) {
    const idea = validateStrictly(ideaSchema, data);
    return { ...idea, score: decodeScore(idea.score) };
  },
};

export type PackedIdea = Omit<IdeaWithScore, 'score'> & { score: unknown };

/** Validates the same record, but leaves its score encoded for copying in bulk. */
export const packedIdeaRecord: RecordType<PackedIdea> = {
  ...ideaRecord,
  encode: (idea) => idea,
  decode(data) {
    const idea = validateStrictly(ideaSchema, data);
    decodeScore(idea.score);
    return idea;
  },
};

/** Reads the same record without decoding its notes. */
const ideaSummaryDecoder: RecordDecoder<IdeaSummary> = {
  name: ideaRecord.name,
  version: ideaRecord.version,
  decode(data) {
    const { score, ...idea } = validateStrictly(ideaSchema, data);
    const { title, keySig, clef, createdAt, notes } = validateStrictly(storedScoreSchema, score);
    return { ...idea, title, keySig, clef, createdAt, noteCount: notes.length };
  },
};

export function createIdeaRepository(records: RecordStore): IdeaRepository {
  return {
    saveIdea: (idea) => records.write(ideaRecord, idea, idea.scoreId),
    getIdea: (scoreId) => records.read(ideaRecord, scoreId),
    deleteIdea: (scoreId) => records.remove(ideaRecord, scoreId),

    async listIdeas() {
      const list = await records.readAll(ideaSummaryDecoder);
      list.values.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
      return list;
    },
  };
}
