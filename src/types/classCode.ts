export type ClassCodeContent =
  { kind: 'practice'; topicId: string; seed: number } | { kind: 'mystery'; seed: number };

export type DecodedClassCode =
  { kind: 'valid'; content: ClassCodeContent } | { kind: 'invalid'; message: string };
