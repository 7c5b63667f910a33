// Finds the imports of React Native classes and headers that the installed React Native lacks.
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Directories that a New Architecture build for a phone does not compile. */
const UNCOMPILED_DIRECTORY =
  /^(node_modules|Pods|examples?|test|androidTest|__tests__|.*Tests|oldarch|paper|macos|windows)$/i;

const KOTLIN_OR_JAVA_FILE = /\.(kt|java)$/;
const C_FAMILY_FILE = /\.(h|hpp|m|mm|cpp)$/;

const CLASS_IMPORT =
  /^import\s+(?:static\s+)?(com\.facebook\.(?:react|fbreact|yoga|hermes)\.[\w.*]+)/gm;
const DECLARED_NAME =
  /\b(?:class|interface|object|enum|typealias)\s+(?!class\b)(\w+)|^(?:\w+ )*(?:fun(?! interface)|va[lr]) (?:<.*?> )?(?:[\w.<>?]+\.)?(\w+)/gm;
const UNNAMED_MEMBERS = ['*', 'Companion'];
/** Gradle writes these classes during a build. */
const GRADLE_CLASS =
  /^com\.facebook\.react\.(R|BuildConfig|PackageList|ReactNativeApplicationEntryPoint)\b/;

const HEADER_IMPORT = /^\s*#\s*(?:import|include)\s*[<"]([^>"]+)[>"]/gm;
const REACT_NATIVE_HEADER =
  /^((React|React[-_]\w+|ReactCommon|RCT\w+|react|cxxreact|jsi|jsireact|yoga)\/|RCT[\w+]+\.h$)/;

/** Only react-native-macos has this header, and libraries import it only for macOS. */
const MACOS_HEADER = 'React/RCTUIKit.h';

function listFiles(directory, filePattern) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return UNCOMPILED_DIRECTORY.test(entry.name)
        ? []
        : listFiles(entryPath, filePattern);
    }
    return filePattern.test(entry.name) ? [entryPath] : [];
  });
}

/** Returns the text of each matching file in `directories`, without its block comments. */
function readSources(directories, filePattern) {
  return directories
    .flatMap((directory) => listFiles(directory, filePattern))
    .map((filePath) => ({
      filePath,
      text: readFileSync(filePath, 'utf8').replace(/^\s*\/\*[^]*?\*\//gm, ''),
    }));
}

/** Maps each qualified name that `directories` declare to the text of its file. */
function indexDeclarations(directories) {
  const textsByName = new Map();
  for (const { text } of readSources(directories, KOTLIN_OR_JAVA_FILE)) {
    const [, packageName] = /^package ([\w.]+)/m.exec(text) ?? [];
    textsByName.set(`${packageName}.*`, text);
    for (const [, typeName, memberName] of text.matchAll(DECLARED_NAME)) {
      textsByName.set(`${packageName}.${typeName ?? memberName}`, text);
    }
  }
  return textsByName;
}

/** `name` can end in nested classes and a member, which its class's file must then contain. */
function isDeclared(name, textsByName) {
  const segments = name.split('.');
  return segments.some((_, index) => {
    const text = textsByName.get(segments.slice(0, index + 1).join('.'));
    return (
      text !== undefined &&
      segments
        .slice(index + 1)
        .every(
          (member) =>
            UNNAMED_MEMBERS.includes(member) ||
            new RegExp(`\\b${member}\\b`).test(text)
        )
    );
  });
}

export function findMissingClasses({
  importerDirectories,
  providerDirectories,
}) {
  // A library can declare classes in React Native's packages.
  const textsByName = indexDeclarations([
    ...importerDirectories,
    ...providerDirectories,
  ]);
  return readSources(importerDirectories, KOTLIN_OR_JAVA_FILE).flatMap(
    ({ filePath, text }) =>
      [...text.matchAll(CLASS_IMPORT)]
        .map(([, name]) => name)
        .filter(
          (name) => !GRADLE_CLASS.test(name) && !isDeclared(name, textsByName)
        )
        .map((name) => ({ filePath, name }))
  );
}

export function findMissingHeaders({
  importerDirectories,
  providerDirectories,
}) {
  const headerPaths = [...importerDirectories, ...providerDirectories].flatMap(
    (directory) => listFiles(directory, C_FAMILY_FILE)
  );

  function hasHeader(name) {
    // CocoaPods flattens a pod's headers into one directory, except those under react/.
    const suffix = name.startsWith('react/') ? name : path.basename(name);
    return headerPaths.some((headerPath) => headerPath.endsWith(`/${suffix}`));
  }

  function isOptional(name, text) {
    return (
      name === MACOS_HEADER ||
      [`<${name}>`, `"${name}"`].some((operand) =>
        text.includes(`__has_include(${operand})`)
      )
    );
  }

  return readSources(importerDirectories, C_FAMILY_FILE).flatMap(
    ({ filePath, text }) =>
      [...text.matchAll(HEADER_IMPORT)]
        .map(([, name]) => name)
        .filter(
          (name) =>
            REACT_NATIVE_HEADER.test(name) &&
            !hasHeader(name) &&
            !isOptional(name, text)
        )
        .map((name) => ({ filePath, name }))
  );
}
