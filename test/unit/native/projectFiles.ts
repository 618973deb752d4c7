import { DOMParser, type Element } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// The package ships no type declarations.
const plist: { parse(xml: string): Record<string, unknown> } = require('plist');

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const APP_GRADLE_PATH = 'android/app/build.gradle';
export const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/app/snellscope/MainActivity.kt';
export const APP_DELEGATE_PATH = 'ios/Snellscope/AppDelegate.swift';
export const INFO_PLIST_PATH = 'ios/Snellscope/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Snellscope.xcodeproj/project.pbxproj';

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Captures a string literal, in which a comment's delimiters are plain text. */
const STRING_OR_COMMENT = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[^]*?\*\//g;

/** Reads a Kotlin, Swift, Gradle or Xcode file without its comments, so that only code can match. */
export function readCode(relativePath: string): string {
  return readText(relativePath).replace(STRING_OR_COMMENT, '$1');
}

export function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readText(relativePath));
}

export function readXmlElements(relativePath: string, tagName: string): Element[] {
  const xmlDocument = new DOMParser().parseFromString(readText(relativePath), 'text/xml');
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}

/** Returns `attributeName` of the manifest's first `tagName` element, or null if it is not set. */
export function readManifestAttribute(tagName: string, attributeName: string): string | null {
  const [element] = readXmlElements(ANDROID_MANIFEST_PATH, tagName);
  return element?.getAttribute(attributeName) ?? null;
}

/** Returns the text of the first `tagName` element named `name` in an Android resource file. */
export function readAndroidResource(
  filePath: string,
  tagName: string,
  name: string,
): string | null {
  const elements = readXmlElements(`${ANDROID_RESOURCE_DIRECTORY}/${filePath}`, tagName);
  return elements.find(element => element.getAttribute('name') === name)?.textContent ?? null;
}

/** Returns the distinct values of `settingName` over all Xcode build configurations. */
export function readXcodeSettingValues(settingName: string): string[] {
  const matches = readCode(XCODE_PROJECT_PATH).matchAll(
    new RegExp(`${settingName} = "?([^";]+)`, 'g'),
  );
  return [...new Set(Array.from(matches, ([, value = '']) => value))];
}

export function listXcodePhaseFiles(phaseName: 'Resources' | 'Sources'): string[] {
  const matches = readText(XCODE_PROJECT_PATH).matchAll(
    new RegExp(`^\\s*\\w+ /\\* (\\S+) in ${phaseName} \\*/,`, 'gm'),
  );
  return Array.from(matches, ([, fileName = '']) => fileName);
}
