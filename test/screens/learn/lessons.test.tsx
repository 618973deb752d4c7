import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { LESSONS } from '../../../src/api/lessons';
import { LessonMarkdown } from '../../../src/screens/lesson/LessonMarkdown';
import { flushUpdates, getAnnouncements } from '../../support/deviceEvents';
import { renderTab, restartApp } from '../../support/renderApp';
import { createSeededStorage } from '../../support/seededStorage';
import { TEST_DATE } from '../../support/testDependencies';
import {
  openTab,
  pressButton,
  pressElement,
  selectOption,
  slideTo,
} from '../../support/userActions';

const LESSON_HEIGHT = 3000;
const VIEWPORT_HEIGHT = 800;

async function openLearn(readLessonIds: string[] = []): ReturnType<typeof renderTab> {
  const lessonProgress = readLessonIds.map(lessonId => ({
    lessonId,
    readAt: TEST_DATE.toISOString(),
  }));
  return renderTab('Learn', { storage: createSeededStorage({ lessonProgress }) });
}

async function layOutLesson(viewportHeight: number): Promise<void> {
  const page = screen.getByTestId('lesson-page');
  fireEvent(page, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(page, 'contentSizeChange', 390, LESSON_HEIGHT);
  await flushUpdates();
}

async function scrollLesson(offset: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('lesson-page'), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: LESSON_HEIGHT },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
  await flushUpdates();
}

describe('the lesson list', () => {
  test('starts with no lesson read', async () => {
    await openLearn();

    expect(screen.getByText('0 of 14 read')).toBeOnTheScreen();
  });

  test('offers the first unread lesson', async () => {
    await openLearn(['speed-of-light', 'snells-law']);

    await pressButton(/^Up next/);

    expect(screen.getByText('Lesson 2 of 14')).toBeOnTheScreen();
  });

  test('does not count progress for an unknown lesson', async () => {
    await openLearn(['speed-of-light', 'removed-lesson']);

    expect(screen.getByText('1 of 14 read')).toBeOnTheScreen();
  });

  test('leads to Practice when every lesson is read', async () => {
    await openLearn(LESSONS.map(lesson => lesson.id));

    await pressButton(/You have read every lesson/);

    expect(screen.getByRole('radio', { name: 'Practice' })).toBeChecked();
  });

  test('keeps a read mark after a restart', async () => {
    const dependencies = await openLearn();
    await pressButton(/^Up next/);
    await scrollLesson(LESSON_HEIGHT - VIEWPORT_HEIGHT);

    await restartApp(dependencies);

    expect(screen.getByLabelText('Lesson 1: The speed of light, read')).toBeOnTheScreen();
  });
});

describe('a lesson', () => {
  beforeEach(async () => {
    await openLearn();
    await pressElement(screen.getByTestId('lesson-row-refractive-index'));
  });

  test('stays unread until its end is reached', async () => {
    await layOutLesson(VIEWPORT_HEIGHT);
    await scrollLesson(LESSON_HEIGHT / 2);
    await pressButton('Back');

    expect(screen.getByText('0 of 14 read')).toBeOnTheScreen();
  });

  test('is read when it fits the window without scrolling', async () => {
    await layOutLesson(LESSON_HEIGHT);
    await pressButton('Back');

    expect(screen.getByText('1 of 14 read')).toBeOnTheScreen();
  });

  test('is read when "Try it" is pressed', async () => {
    await pressButton('Try it');
    await openTab('Learn');

    expect(screen.getByText('1 of 14 read')).toBeOnTheScreen();
  });

  test('is read when "Next lesson" is pressed before a scroll event reports the end', async () => {
    await pressButton('Next lesson: Snell’s law');
    await pressButton('Back');

    expect(screen.getByText('1 of 14 read')).toBeOnTheScreen();
  });

  test('leads to the next lesson', async () => {
    await pressButton('Next lesson: Snell’s law');

    expect(screen.getByText('Lesson 3 of 14')).toBeOnTheScreen();
  });

  test('redraws its figure when the slider moves', async () => {
    await slideTo('figure-slider', 1);

    expect(screen.getByRole('img', { name: /without bending/ })).toBeOnTheScreen();
  });

  test('announces the caption when the slider moves', async () => {
    await slideTo('figure-slider', 2);

    expect(getAnnouncements().at(-1)).toContain('The ray turns by 34.3 degrees');
  });

  test('selects font weights by family alone', () => {
    const styleNames = screen
      .UNSAFE_getAllByType(Text)
      .filter(text => !text.props['aria-hidden'])
      .flatMap(text => Object.keys(StyleSheet.flatten(text.props.style) ?? {}));

    expect(styleNames).not.toContain('fontWeight');
  });
});

describe('the facts list', () => {
  beforeEach(async () => {
    await openLearn();
    await selectOption('Facts');
  });

  test('starts unfiltered', () => {
    expect(screen.getByText(/setting Sun/)).toBeOnTheScreen();
  });

  test('filters by topic', async () => {
    await pressButton(/^History/);

    expect(screen.getByText(/Ibn Sahl/)).toBeOnTheScreen();
    expect(screen.queryByText(/setting Sun/)).toBeNull();
  });
});

test('markdown leaves "sin(r)" and "(c)" unchanged', () => {
  render(<LessonMarkdown markdown="sin(r) and (c)" />);

  expect(screen.getByText('sin(r) and (c)')).toBeOnTheScreen();
});
