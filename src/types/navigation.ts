import type { FormValues } from './calculator';
import type { Simulation } from './simulation';

export type TabName = 'Lab' | 'Prism' | 'Calculator' | 'Materials' | 'Learn';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Tabs: { screen: TabName } | undefined;
  Presentation: { simulationId: string };
  Bench: undefined;
  MysteryMaterial: undefined;
  Practical: undefined;
  PracticalList: undefined;
  /** `calculatorForm` must have a solution with a diagram. */
  PaperView: { simulation: Simulation } | { calculatorForm: FormValues };
  SavedSetups: undefined;
  Sequence: { sequenceId: string };
  SequencePresentation: { sequenceId: string; stepIndex: number };
  MaterialDetail: { materialId: string };
  /** `materialId` is null for a new material. */
  MaterialEditor: { materialId: string | null };
  /** `distanceFromEnd` is the height of the lesson that starts below the viewport. */
  Lesson: { lessonId: string; distanceFromEnd?: number };
  /** Without `seed`, the topic's unfinished round is continued, or a new one is started. */
  PracticeRound: { topicId: string; seed?: number };
  Settings: undefined;
  Transfer: undefined;
  /** `link` is one that the system delivered. */
  OpenLink: { link: string } | undefined;
};
