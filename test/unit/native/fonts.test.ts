import { readdirSync } from 'node:fs';
import {
  APP_GRADLE_PATH,
  INFO_PLIST_PATH,
  listXcodePhaseFiles,
  readCode,
  readPlist,
  resolveProjectPath,
} from './projectFiles';

function selectFontFiles(fileNames: string[]): string[] {
  return fileNames.filter(fileName => fileName.endsWith('.ttf')).sort();
}

function listFontFiles(directory: string): string[] {
  return selectFontFiles(readdirSync(resolveProjectPath(directory)));
}

const textFonts = listFontFiles('assets/fonts');
const iconFonts = listFontFiles(
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
);

test('Xcode copies exactly the fonts of assets/fonts', () => {
  expect(selectFontFiles(listXcodePhaseFiles('Resources'))).toEqual(textFonts);
});

test.each([...textFonts, ...iconFonts])('Info.plist registers %s', fileName => {
  expect(readPlist(INFO_PLIST_PATH).UIAppFonts).toContain(fileName);
});

test('Gradle copies the fonts of assets/fonts', () => {
  expect(readCode(APP_GRADLE_PATH)).toContain('from(rootProject.file("../assets/fonts"))');
});
