import type { FormValues } from './calculator';
import type { Simulation } from './simulation';

export type TabName = 'Lab' | 'Prism' | 'Calculator' | 'Materials' | 'Learn';

export type TabParamList = Record<TabName, undefined>;

/** The optional fields restore the lesson as the reader left it. */
export interface LessonParams {
  lessonId: string;
  /** The height of the lesson that is below the viewport. */
  distanceFromEnd?: number;
  /** The value of each slider that the reader has moved, by figure ID. */
  figureValues?: Record<string, number>;
}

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
  Lesson: LessonParams;
  /** Without `seed`, the topic's unfinished round is continued, or a new one is started. */
  PracticeRound: { topicId: string; seed?: number };
  Settings: undefined;
  Transfer: undefined;
  /** `link` is one that the system delivered. */
  OpenLink: { link: string } | undefined;
};
