/** @jest-environment node */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {findCaptures, IOS_DIRECTORY, readText} from './iosProjectReader';

const METHOD_SIGNATURE = /^- (\([^;{]+)/gm;

let outputDirectory: string;

function readGeneratedFile(filePath: string) {
  return readFileSync(
    path.join(outputDirectory, 'build/generated/ios/ReactCodegen', filePath),
    'utf8',
  );
}

function findSignatures(source: string) {
  return findCaptures(source, METHOD_SIGNATURE).map(signature =>
    signature.trim().replace(/\s+/g, ' '),
  );
}

// The same generator that `pod install` runs, on the app's specs and on every dependency's.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'sukun-codegen-'));
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=ios',
      `--outputPath=${outputDirectory}`,
    ],
    {cwd: path.dirname(IOS_DIRECTORY), stdio: 'pipe'},
  );
});

afterAll(() => rmSync(outputDirectory, {recursive: true}));

describe.each([
  ['NativeFocusShield', 'Sukun/FocusShield', 5],
  ['NativeHeading', 'Sukun/Heading', 3],
])('%s bridge', (moduleName, directory, methodCount) => {
  const bridgeSource = readText(`${directory}/RCT${moduleName}.mm`);

  it('implements every generated method with its exact signature', () => {
    const [protocolSource = ''] = findCaptures(
      readGeneratedFile('SukunSpecs/SukunSpecs.h'),
      new RegExp(`@protocol ${moduleName}Spec (.+?)@end`, 'gs'),
    );
    const expectedSignatures = findSignatures(protocolSource);

    expect(expectedSignatures).toHaveLength(methodCount);
    expect(findSignatures(bridgeSource)).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  it('is the class that the generated provider loads', () => {
    const [className] = findCaptures(bridgeSource, /@implementation (\w+)/g);

    expect(readGeneratedFile('RCTModuleProviders.mm')).toContain(
      `@"${moduleName}": @"${className}"`,
    );
  });

  it('returns its generated JSI class', () => {
    expect(bridgeSource).toContain(
      `std::make_shared<facebook::react::${moduleName}SpecJSI>`,
    );
  });
});

it('sends FocusShieldModule exactly the selectors that Swift exports', () => {
  const sentSelectors = findCaptures(
    readText('Sukun/FocusShield/RCTNativeFocusShield.mm'),
    /\[FocusShieldModule ([^\]]+)\]/g,
  ).map(message => findCaptures(message, /(\w+:)/g).join(''));

  expect(sentSelectors).toHaveLength(5);
  expect(sentSelectors).toEqual(
    findCaptures(
      readText('Sukun/FocusShield/FocusShieldModule.swift'),
      /@objc\(([\w:]+:)\)/g,
    ),
  );
});
