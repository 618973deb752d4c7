// A collection is one property of StoredData.
import type { CollectionName, StoredData } from '../../types/records';

/** The data of a fresh install. */
export const INITIAL_DATA: StoredData = {
  customMaterials: [],
  setups: [],
  calculations: [],
  lessonProgress: [],
  practiceProgress: [],
  settings: {
    showLaunchFact: true,
    precision: 1,
    theme: 'system',
    openingFactId: null,
    lastFactId: null,
    lastTab: 'Lab',
  },
};

export const COLLECTION_NAMES = Object.keys(INITIAL_DATA) as CollectionName[];
