// Checks autolinking and codegen: the steps of a native build that need no platform SDK.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runPackageBinary } from './runPackageBinary.mjs';

const PLATFORMS = ['android', 'ios'];
const CODEGEN_DIRECTORY = 'build/codegen';

function readPackageManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Lists the libraries that ship a podspec, independently of autolinking. */
function listNativePackages() {
  return Object.keys(readPackageManifest('.').dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(packageName =>
      readdirSync(`node_modules/${packageName}`).some(fileName => fileName.endsWith('.podspec')),
    );
}

function checkAutolinking(packageNames) {
  const { project, dependencies } = JSON.parse(runPackageBinary('react-native', ['config']));

  for (const platform of PLATFORMS) {
    assert(project[platform], `"react-native config" found no ${platform} project`);
    for (const packageName of packageNames) {
      assert(
        dependencies[packageName]?.platforms[platform],
        `Package "${packageName}" is not autolinked on ${platform}`,
      );
    }
    console.log(`${platform}: ${packageNames.length} packages autolinked`);
  }
}

function checkCodegen(packageNames, platform) {
  const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
  const specNames = packageNames
    .map(packageName => readPackageManifest(`node_modules/${packageName}`).codegenConfig?.name)
    .filter(specName => specName !== undefined);

  rmSync(outputDirectory, { recursive: true, force: true });
  runPackageBinary('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  // A module spec produces a header with its name, and a component spec a directory.
  const generatedPaths = readdirSync(outputDirectory, { recursive: true });
  for (const specName of specNames) {
    assert(
      generatedPaths.some(filePath => path.basename(filePath, '.h') === specName),
      `Codegen wrote nothing for spec "${specName}" under ${outputDirectory}`,
    );
  }
  console.log(`${platform}: ${specNames.length} codegen specs generated`);
}

const nativePackageNames = listNativePackages();
checkAutolinking(nativePackageNames);
for (const platform of PLATFORMS) {
  checkCodegen(nativePackageNames, platform);
}
