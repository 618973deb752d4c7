// A collection is one property of StoredData. All but `settings` are lists of records.
import * as v from 'valibot';
import type { CollectionName, ListName, ListRecord, StoredData } from '../../types/records';
import type { Schema } from '../forms/valueSchemas';
import { MAX_PRACTICAL_COUNT } from '../practical/practicals';
import { practicalSchema } from '../practical/practicalSchemas';
import {
  MAX_CALCULATION_COUNT,
  MAX_CUSTOM_MATERIAL_COUNT,
  MAX_SEQUENCE_COUNT,
  MAX_SETUP_COUNT,
} from './recordLimits';
import { calculationSchema } from './schemas/calculationSchema';
import { customMaterialSchema } from './schemas/customMaterialSchema';
import {
  lessonProgressSchema,
  practiceProgressSchema,
  solvedChallengeSchema,
} from './schemas/progressSchemas';
import { sequenceSchema } from './schemas/sequenceSchema';
import { settingsSchema } from './schemas/settingsSchema';
import { setupSchema } from './schemas/setupSchema';

interface ListCollection<Item> {
  /** Follows "your" in a message. */
  label: string;
  /** Follows "1" in a message. */
  recordLabel: string;
  schema: Schema<Item>;
  /** A string field that is unique in the list. */
  idField: keyof Item;
  maxCount?: number;
}

export const LIST_COLLECTIONS: { [Name in ListName]: ListCollection<ListRecord<Name>> } = {
  customMaterials: {
    label: 'custom materials',
    recordLabel: 'custom material',
    schema: customMaterialSchema,
    idField: 'id',
    maxCount: MAX_CUSTOM_MATERIAL_COUNT,
  },
  setups: {
    label: 'saved set-ups',
    recordLabel: 'set-up',
    schema: setupSchema,
    idField: 'id',
    maxCount: MAX_SETUP_COUNT,
  },
  sequences: {
    label: 'sequences',
    recordLabel: 'sequence',
    schema: sequenceSchema,
    idField: 'id',
    maxCount: MAX_SEQUENCE_COUNT,
  },
  calculations: {
    label: 'calculation history',
    recordLabel: 'calculation',
    schema: calculationSchema,
    idField: 'id',
    maxCount: MAX_CALCULATION_COUNT,
  },
  practicals: {
    label: 'practicals',
    recordLabel: 'practical',
    schema: practicalSchema,
    idField: 'id',
    maxCount: MAX_PRACTICAL_COUNT,
  },
  lessonProgress: {
    label: 'lesson progress',
    recordLabel: 'finished lesson',
    schema: lessonProgressSchema,
    idField: 'lessonId',
  },
  practiceProgress: {
    label: 'practice results',
    recordLabel: 'practice score',
    schema: practiceProgressSchema,
    idField: 'topicId',
  },
  solvedChallenges: {
    label: 'solved challenges',
    recordLabel: 'solved challenge',
    schema: solvedChallengeSchema,
    idField: 'challengeId',
  },
};

export const LIST_NAMES = Object.keys(LIST_COLLECTIONS) as ListName[];

export const COLLECTION_NAMES: CollectionName[] = [...LIST_NAMES, 'settings'];

/** The data of a fresh install. */
export const INITIAL_DATA: StoredData = {
  ...(Object.fromEntries(LIST_NAMES.map(name => [name, []])) as Record<ListName, never[]>),
  settings: v.parse(settingsSchema, {}),
};

export function getCollectionLabel(name: CollectionName): string {
  return name === 'settings' ? 'settings' : LIST_COLLECTIONS[name].label;
}

export function getRecordId<Name extends ListName>(name: Name, record: ListRecord<Name>): string {
  return String(record[LIST_COLLECTIONS[name].idField]);
}
