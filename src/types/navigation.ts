import type { Simulation } from './simulation';

export type TabName = 'Lab' | 'Prism' | 'Calculator' | 'Materials' | 'Learn';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Tabs: { screen: TabName } | undefined;
  Presentation: { simulationId: string };
  MysteryMaterial: undefined;
  Practical: undefined;
  PracticalList: undefined;
  PaperView: { simulation: Simulation };
  SavedSetups: undefined;
  MaterialDetail: { materialId: string };
  /** `materialId` is null for a new material. */
  MaterialEditor: { materialId: string | null };
  Lesson: { lessonId: string };
  /** `topicId` is null for a round of mixed topics. */
  PracticeRound: { topicId: string | null };
  Settings: undefined;
  Transfer: undefined;
  /** `link` is one that the system delivered. */
  OpenLink: { link: string } | undefined;
};
