/** @jest-environment node */
import {existsSync} from 'node:fs';
import path from 'node:path';

import {version} from '../../package.json';
import {
  findCaptures,
  findFiles,
  IOS_DIRECTORY,
  listReferencedPaths,
  readPropertyList,
  readTargets,
  readText,
} from './iosProjectReader';

const targets = readTargets();
const appTarget = targets.find(target => target.name === 'Sukun');

describe('Xcode project', () => {
  it('refers only to files that exist', () => {
    const missingPaths = listReferencedPaths()
      .filter(filePath => !/^Pods\/|\.(app|appex|a)$/.test(filePath))
      .filter(filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)));

    expect(missingPaths).toEqual([]);
  });

  it('defines every object id that it or its scheme uses', () => {
    const text = findFiles(/\.(pbxproj|xcscheme)$/)
      .map(readText)
      .join('\n');

    expect(new Set(findCaptures(text, /\b([0-9A-F]{24})\b/g))).toEqual(
      new Set(findCaptures(text, /^\t\t([0-9A-F]{24}) /gm)),
    );
  });

  it('compiles every Swift and Objective-C++ file', () => {
    expect(new Set(targets.flatMap(target => target.sourcePaths))).toEqual(
      new Set(findFiles(/\.(swift|mm)$/)),
    );
  });

  it('builds and embeds both extensions with the app', () => {
    expect(appTarget).toMatchObject({
      dependencyNames: ['FocusMonitor', 'FocusShieldConfiguration'],
      embeddedProducts: [
        'FocusMonitor.appex',
        'FocusShieldConfiguration.appex',
      ],
    });
  });
});

describe.each(targets)('$name target', ({name, settings, resourcePaths}) => {
  const entitlementsPath = `${name}/${name}.entitlements`;

  it.each(['Debug', 'Release'] as const)(
    'has its id, plists and the package version in %s',
    configuration => {
      expect(settings[configuration]).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER:
          name === 'Sukun' ? 'app.sukun' : `app.sukun.${name}`,
        MARKETING_VERSION: version,
        TARGETED_DEVICE_FAMILY: '1',
        INFOPLIST_FILE: `${name}/Info.plist`,
        CODE_SIGN_ENTITLEMENTS: entitlementsPath,
      });
    },
  );

  it('is entitled to Family Controls and the App Group of the plan', () => {
    const [appGroup] = findCaptures(
      readText('Shared/FocusPlanStore.swift'),
      /"(group\..+)"/g,
    );

    expect(readPropertyList(entitlementsPath)).toMatchObject({
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [appGroup],
    });
  });

  it('bundles every resource in its directory', () => {
    const expectedPaths = findFiles(
      /\.(strings|storyboard|xcprivacy|xcassets\/Contents\.json)$/,
      name,
    ).map(filePath => filePath.replace('/Contents.json', ''));

    expect(resourcePaths).toEqual(expect.arrayContaining(expectedPaths));
  });

  it('declares no tracking and no data collection', () => {
    expect(readPropertyList(`${name}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe.each([
  [
    'FocusMonitor',
    'com.apple.deviceactivity.monitor-extension',
    'DeviceActivityMonitor',
  ],
  [
    'FocusShieldConfiguration',
    'com.apple.ManagedSettingsUI.shield-configuration-service',
    'ShieldConfigurationDataSource',
  ],
])('%s extension', (name, extensionPoint, superclassName) => {
  it('names its extension point and principal class', () => {
    expect(readPropertyList(`${name}/Info.plist`).NSExtension).toEqual({
      NSExtensionPointIdentifier: extensionPoint,
      NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${name}Extension`,
    });
  });

  it('declares the principal class', () => {
    expect(readText(`${name}/${name}Extension.swift`)).toContain(
      `class ${name}Extension: ${superclassName} {`,
    );
  });
});

describe('app configuration', () => {
  const info = readPropertyList('Sukun/Info.plist');

  it('allows plain HTTP only to local addresses', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('has background fetch as its only background mode', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('is entitled to time-sensitive notifications', () => {
    expect(readPropertyList('Sukun/Sukun.entitlements')).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('bundles and registers every font', () => {
    const fontPaths = findFiles(/\.ttf$/, '../src/assets/fonts');

    expect(appTarget?.resourcePaths).toEqual(expect.arrayContaining(fontPaths));
    expect(info.UIAppFonts).toEqual(
      fontPaths.map(fontPath => path.basename(fontPath)),
    );
  });

  it('bundles its launch storyboard', () => {
    expect(appTarget?.resourcePaths).toContain(
      `Sukun/${info.UILaunchStoryboardName}.storyboard`,
    );
  });
});
