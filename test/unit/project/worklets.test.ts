// A worklet that calls a function of the JavaScript thread works in Jest and in the browser, and
// crashes on a phone. Babel lists everything that a worklet captures in its `__closure`.
import { transformFileSync } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function findCapturedNames(filePath: string): string[] {
  const code = transformFileSync(filePath)!.code!;
  return [...code.matchAll(/__closure\s*=\s*\[(.*?)\]/g)].map(match => match[1]);
}

test('the only worklet that uses Reanimated captures nothing but its shared value', () => {
  const filePaths = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(name => /\.tsx?$/.test(name))
    .map(name => path.join('src', name))
    .filter(filePath => readFileSync(filePath, 'utf8').includes("'react-native-reanimated'"));

  expect(filePaths.flatMap(findCapturedNames)).toEqual(['sharedPose']);
});
