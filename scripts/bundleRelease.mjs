// Builds each platform's release JavaScript, checks its sources and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runPackageBinary } from './runPackageBinary.mjs';

const PLATFORMS = ['android', 'ios'];
const RELEASE_DIRECTORY = 'build/release';
const FORBIDDEN_SOURCE_PATTERNS = [/^dev\//, /^test\//, /node_modules\/react-native-web\//];
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function buildBundle(platform, outputDirectory) {
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;

  runPackageBinary('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundlePath, sourceMapPath };
}

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenPaths = sources
    .map(sourcePath => path.relative('.', sourcePath).replaceAll(path.sep, '/'))
    .filter(sourcePath => FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)));

  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development-only sources:\n${forbiddenPaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;

  // -w silences a warning for every global that React Native defines at run time.
  execFileSync(
    HERMESC_PATHS[process.platform],
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

rmSync(RELEASE_DIRECTORY, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const outputDirectory = `${RELEASE_DIRECTORY}/${platform}`;
  mkdirSync(outputDirectory, { recursive: true });

  const { bundlePath, sourceMapPath } = buildBundle(platform, outputDirectory);
  checkSources(sourceMapPath);
  const bytecodePath = compileBytecode(bundlePath);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode in ${bytecodePath}`);
}
