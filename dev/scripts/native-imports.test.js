import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findMissingClasses, findMissingHeaders } from './native-imports.mjs';

const REACT_NATIVE_DIRECTORIES = [
  'node_modules/react-native/React/Base',
  'node_modules/react-native/ReactCommon/react/renderer/core',
  'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/defaults',
];

/** Returns the missing imports of a library whose only file is `fileName`. */
function checkLibrary(fileName, text) {
  const libraryDirectory = mkdtempSync(path.join(tmpdir(), 'library-'));
  const filePath = path.join(libraryDirectory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
  const directories = {
    importerDirectories: [libraryDirectory],
    providerDirectories: REACT_NATIVE_DIRECTORIES,
  };
  const missingImports = [
    ...findMissingClasses(directories),
    ...findMissingHeaders(directories),
  ];
  rmSync(libraryDirectory, { recursive: true });
  return missingImports.map(({ name }) => name);
}

test.each([
  ['Module.java', 'import NAME;', 'com.facebook.react.defaults.RemovedClass'],
  ['Module.kt', 'import NAME', 'com.facebook.react.removed.DefaultReactHost'],
  [
    'Module.kt',
    'import NAME',
    'com.facebook.react.defaults.DefaultReactHost.removedMember',
  ],
  ['Module.mm', '#import <NAME>', 'React/RCTRemoved.h'],
  ['Module.m', '#import "NAME"', 'RCTRemoved.h'],
  ['Node.cpp', '#include <NAME>', 'react/renderer/removed/ShadowNode.h'],
])('%s: `%s` of %s is reported', (fileName, statement, name) => {
  expect(checkLibrary(fileName, statement.replace('NAME', name))).toEqual([
    name,
  ]);
});

test.each([
  ['Module.java', 'import com.facebook.react.defaults.DefaultReactHost;'],
  [
    'Module.kt',
    'import com.facebook.react.defaults.DefaultReactHost.getDefaultReactHost',
  ],
  ['Module.mm', '#import <React/RCTLog.h>'],
  ['Node.cpp', '#include <react/renderer/core/ShadowNode.h>'],
])('%s: `%s` exists', (fileName, text) => {
  expect(checkLibrary(fileName, text)).toEqual([]);
});

test('a header behind __has_include is optional', () => {
  const text =
    '#if __has_include(<React/RCTRemoved.h>)\n#import <React/RCTRemoved.h>\n#endif';

  expect(checkLibrary('Module.mm', text)).toEqual([]);
});

test("the old architecture's sources are not checked", () => {
  expect(
    checkLibrary('oldarch/Module.kt', 'import com.facebook.react.Removed')
  ).toEqual([]);
});
