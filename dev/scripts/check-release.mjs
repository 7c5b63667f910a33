// Checks what can be checked of a phone build without Apple's and Google's SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import reactNativeConfig from '../../react-native.config.js';
import { findMissingClasses, findMissingHeaders } from './native-imports.mjs';

const OUTPUT_DIRECTORY = path.resolve('.local/release');
const MAX_BYTECODE_BYTES = 6_500_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function runCli(...cliArguments) {
  return execFileSync('react-native', cliArguments, { encoding: 'utf8' });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function hasNativeCode(packageName, platform) {
  const packageDirectory = `node_modules/${packageName}`;
  return platform === 'ios'
    ? readdirSync(packageDirectory).some((name) => name.endsWith('.podspec'))
    : existsSync(`${packageDirectory}/android/src`);
}

/** Leaves out the packages that react-native.config.js unlinks from `platform`. */
function listNativePackages(platform) {
  return Object.keys(readJson('package.json').dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      hasNativeCode(name, platform) &&
      reactNativeConfig.dependencies[name]?.platforms[platform] !== null
  );
}

/** The app sends this version to the server. Gradle reads it from package.json; Xcode cannot. */
function checkAppVersion() {
  const { version } = readJson('package.json');
  const project = readFileSync('ios/Curlew.xcodeproj/project.pbxproj', 'utf8');
  for (const [, iosVersion] of project.matchAll(/MARKETING_VERSION = (.*);/g)) {
    assert.equal(
      iosVersion,
      version,
      `Xcode's MARKETING_VERSION is ${iosVersion}; package.json has ${version}.`
    );
  }
}

function checkAutolinking(platform, packageNames) {
  const { dependencies } = JSON.parse(runCli('config', '--platform', platform));
  const unlinkedNames = packageNames.filter(
    (name) => !dependencies[name]?.platforms[platform]
  );
  assert.deepEqual(
    unlinkedNames,
    [],
    `Packages are not autolinked on ${platform}: ${unlinkedNames}`
  );
}

function checkCodegen(platform, packageNames) {
  const codegenDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runCli('codegen', '--platform', platform, '--outputPath', codegenDirectory);
  const generatedPaths = readdirSync(codegenDirectory, { recursive: true });
  for (const packageName of packageNames) {
    const specName = readJson(`node_modules/${packageName}/package.json`)
      .codegenConfig?.name;
    assert.ok(
      !specName ||
        generatedPaths.some((generatedPath) =>
          generatedPath.includes(specName)
        ),
      `Codegen wrote nothing for ${specName} on ${platform}.`
    );
  }
}

/** Needs the output of `checkCodegen`, because libraries also import their generated specs. */
function checkNativeImports(platform, packageNames) {
  const directories = {
    importerDirectories: [
      platform,
      ...packageNames.map((name) => `node_modules/${name}`),
    ],
    providerDirectories: [
      'node_modules/react-native',
      `${OUTPUT_DIRECTORY}/codegen-${platform}`,
    ],
  };
  const missingImports =
    platform === 'ios'
      ? findMissingHeaders(directories)
      : findMissingClasses(directories);
  const lines = missingImports.map(
    ({ filePath, name }) => `${name}, imported by ${filePath}`
  );
  assert.ok(
    lines.length === 0,
    `React Native lacks these on ${platform}:\n${lines.join('\n')}`
  );
}

/** Builds the release bundle, and returns the size of its Hermes bytecode. */
function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`
  );
  const devSources = readJson(`${bundlePath}.map`).sources.filter((source) =>
    path.resolve(source).startsWith(path.resolve('dev') + path.sep)
  );
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle contains dev files: ${devSources}`
  );

  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const byteCount = statSync(`${bundlePath}.hbc`).size;
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`
  );
  return byteCount;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkAppVersion();
for (const platform of ['ios', 'android']) {
  const packageNames = listNativePackages(platform);
  checkAutolinking(platform, packageNames);
  checkCodegen(platform, packageNames);
  checkNativeImports(platform, packageNames);
  const megabytes = (checkBundle(platform) / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${packageNames.length} native packages linked, ${megabytes} MB of Hermes bytecode`
  );
}
