import type { PracticeTopic, ProblemTemplates } from '../../types/practice';
import { BOUNDARY_QUESTIONS } from './concepts/boundaryQuestions';
import { COLOR_QUESTIONS } from './concepts/colorQuestions';
import { createConceptTemplates } from './concepts/conceptTemplates';
import { LENS_QUESTIONS } from './concepts/lensQuestions';
import { REFLECTION_QUESTIONS } from './concepts/reflectionQuestions';
import { CALCULATION_TOPICS } from './topics/calculationTopics';
import { IMAGE_TEMPLATES } from './topics/imageProblems';
import { RAY_TEMPLATES } from './topics/rayProblems';
import { createExperimentArtwork, createLensArtwork } from './topics/topicArtwork';

export const MIXED_TOPIC_ID = 'mixed';
export const REVIEW_TOPIC_ID = 'review';

const DRAWING_TOPICS: readonly PracticeTopic[] = [
  {
    id: 'drawRay',
    name: 'Draw the ray',
    summary: 'Drag it to where the light goes',
    templates: RAY_TEMPLATES,
    artwork: createExperimentArtwork('boundary'),
  },
  {
    id: 'placeImage',
    name: 'Place the image',
    summary: 'Complete a lens’s ray diagram',
    templates: IMAGE_TEMPLATES,
    artwork: createLensArtwork(10, 16),
  },
];

const CONCEPT_TOPICS: readonly PracticeTopic[] = [
  {
    id: 'boundaryConcepts',
    name: 'At a boundary',
    summary: 'What changes, what stays and why',
    templates: createConceptTemplates(BOUNDARY_QUESTIONS),
    artwork: createExperimentArtwork('block'),
  },
  {
    id: 'reflectionConcepts',
    name: 'Total reflection',
    summary: 'Diamonds, fibres and periscopes',
    templates: createConceptTemplates(REFLECTION_QUESTIONS),
    artwork: createExperimentArtwork('halfDisc', { side: 'curved', incidenceDeg: 55 }),
  },
  {
    id: 'colorConcepts',
    name: 'Colours and illusions',
    summary: 'Prisms, rainbows, pools and mirages',
    templates: createConceptTemplates(COLOR_QUESTIONS),
    artwork: createExperimentArtwork('raindrop'),
  },
  {
    id: 'lensConcepts',
    name: 'Lenses and the eye',
    summary: 'How images really form',
    templates: createConceptTemplates(LENS_QUESTIONS),
    artwork: createLensArtwork(-10, 15),
  },
];

export const TOPIC_GROUPS = {
  calculation: { title: 'Calculate', topics: CALCULATION_TOPICS },
  drawing: { title: 'Draw', topics: DRAWING_TOPICS },
  concept: { title: 'Explain', topics: CONCEPT_TOPICS },
};

export const PRACTICE_TOPICS = Object.values(TOPIC_GROUPS).flatMap(group => group.topics);

/** The rounds that a seed alone defines. A class code holds an index of this list. */
export const SEEDED_TOPIC_IDS = [MIXED_TOPIC_ID, ...PRACTICE_TOPICS.map(topic => topic.id)];

export interface Template {
  id: string;
  topicId: string;
  createProblem: ProblemTemplates[string];
}

export const TEMPLATES: readonly Template[] = PRACTICE_TOPICS.flatMap(topic =>
  Object.entries(topic.templates).map(([name, createProblem]) => ({
    id: `${topic.id}/${name}`,
    topicId: topic.id,
    createProblem,
  })),
);

/** Returns undefined for `MIXED_TOPIC_ID` and `REVIEW_TOPIC_ID`. */
export function findTopic(topicId: string): PracticeTopic | undefined {
  return PRACTICE_TOPICS.find(topic => topic.id === topicId);
}

export function getRoundTitle(topicId: string): string {
  return topicId === REVIEW_TOPIC_ID
    ? 'Review my mistakes'
    : (findTopic(topicId)?.name ?? 'Mixed round');
}
