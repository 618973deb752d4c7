import type { AnswerMode, SceneLabel, ScenePart } from '../../../src/types/scene';
import { createDashedLine } from '../../../src/utils/scene/annotations';
import { filterAnswers, markAnswer } from '../../../src/utils/scene/answers';
import { composeScene } from '../../../src/utils/scene/composeScene';

function createLinePart(id: string): ScenePart {
  return createDashedLine(id, { x: 0, y: 0 }, { x: 1, y: 1 });
}

function createLabelPart(text: string, hiddenText?: string): ScenePart {
  const label: SceneLabel = {
    id: text,
    text,
    hiddenText,
    tone: 'neutral',
    variant: 'name',
    anchors: [],
  };
  return { labels: [label] };
}

test.each<[AnswerMode, string[]]>([
  ['all', ['given', 'ray', 'value']],
  ['rays', ['given', 'ray']],
  ['question', ['given']],
])('mode %s keeps %j', (mode, expectedIds) => {
  const scene = composeScene([
    createLinePart('given'),
    markAnswer('ray', createLinePart('ray'), markAnswer('value', createLinePart('value'))),
  ]);

  expect(filterAnswers(scene, mode).guides.map(guide => guide.id)).toEqual(expectedIds);
});

test.each<[AnswerMode, string[]]>([
  ['all', ['n = 1.5', 'θ₂ 22°']],
  ['rays', ['n = ?', 'θ₂ = ?']],
  ['question', ['n = ?']],
])('mode %s shows the labels %j', (mode, expectedTexts) => {
  const scene = composeScene([
    createLabelPart('n = 1.5', 'n = ?'),
    markAnswer('ray', createLabelPart('θ₂ 22°', 'θ₂ = ?')),
  ]);

  expect(filterAnswers(scene, mode).labels.map(label => label.text)).toEqual(expectedTexts);
});

test('answers are hidden inside an inset', () => {
  const frame = { x: 0, y: 0, width: 10, height: 10 };
  const inset = {
    id: 'inset',
    frame,
    scene: composeScene([markAnswer('value', createLinePart('value'))]),
  };

  const { insets } = filterAnswers(composeScene([{ insets: [inset] }]), 'rays');

  expect(insets[0].scene.guides).toEqual([]);
});
