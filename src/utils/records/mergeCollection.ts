import type { CollectionName, PracticeProgress, Settings, StoredData } from '../../types/records';
import { INITIAL_DATA } from './collections';
import { MAX_CALCULATION_COUNT } from './recordLimits';

function sumPracticeProgress(entries: PracticeProgress[]): PracticeProgress[] {
  const totals = new Map<string, PracticeProgress>();
  for (const { topicId, answerCount, correctCount } of entries) {
    const total = totals.get(topicId);
    totals.set(topicId, {
      topicId,
      answerCount: answerCount + (total?.answerCount ?? 0),
      correctCount: correctCount + (total?.correctCount ?? 0),
    });
  }
  return [...totals.values()];
}

function pickChangedSettings(settings: Settings): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([name, value]) => value !== INITIAL_DATA.settings[name as keyof Settings],
    ),
  );
}

const MERGE_FUNCTIONS: {
  [Name in CollectionName]: (stored: StoredData[Name], added: StoredData[Name]) => StoredData[Name];
} = {
  customMaterials: (stored, added) => [...stored, ...added],
  setups: (stored, added) => [...added, ...stored],
  calculations: (stored, added) => [...added, ...stored].slice(0, MAX_CALCULATION_COUNT),
  lessonProgress: (stored, added) => [
    ...stored,
    ...added.filter(({ lessonId }) => stored.every(entry => entry.lessonId !== lessonId)),
  ],
  practiceProgress: (stored, added) => sumPracticeProgress([...stored, ...added]),
  settings: (stored, added) => ({ ...stored, ...pickChangedSettings(added) }),
};

/** Combines `stored` with `added`, which the user created before the collection could be read. */
export function mergeCollection<Name extends CollectionName>(
  name: Name,
  stored: StoredData[Name],
  added: StoredData[Name],
): StoredData[Name] {
  return added === INITIAL_DATA[name] ? stored : MERGE_FUNCTIONS[name](stored, added);
}
