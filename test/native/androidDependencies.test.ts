/** @jest-environment node */
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {
  listSourceFiles,
  readSource,
  ROOT_DIRECTORY,
} from './androidProjectReader';

const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

const importedReactClasses = new Set(
  listSourceFiles(/\.kt$/).flatMap(
    filePath =>
      readSource(filePath).match(/com\.facebook\.react[a-z.]+[A-Z]\w+/g) ?? [],
  ),
);
// The Gradle plugin generates these two classes.
importedReactClasses.delete(
  'com.facebook.react.ReactNativeApplicationEntryPoint',
);
importedReactClasses.delete('com.facebook.react.PackageList');

it.each([...importedReactClasses])(
  'finds %s in the installed React Native',
  className => {
    const {dir, name} = path.parse(className.replaceAll('.', '/'));
    const fileNames = readdirSync(
      path.join(
        MODULES_DIRECTORY,
        'react-native/ReactAndroid/src/main/java',
        dir,
      ),
    );

    expect(fileNames.map(fileName => path.parse(fileName).name)).toContain(
      name,
    );
  },
);

it.each([
  '@notifee/react-native/android/libs/app/notifee/core',
  'react-native-config/android/dotenv.gradle',
])('finds %s, which the Gradle build reads', filePath => {
  expect(existsSync(path.join(MODULES_DIRECTORY, filePath))).toBe(true);
});

it.each(['@notifee/react-native', 'react-native-background-fetch'])(
  'has a headless task patch for the installed version of %s',
  packageName => {
    const {version} = JSON.parse(
      readSource(path.join(MODULES_DIRECTORY, packageName, 'package.json')),
    );

    expect(readdirSync(path.join(ROOT_DIRECTORY, 'patches'))).toContain(
      `${packageName.replace('/', '+')}+${version}.patch`,
    );
  },
);
