/** @jest-environment node */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {codegenConfig} from '../../package.json';
import {readSource, ROOT_DIRECTORY} from './androidProjectReader';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sukun-android-'));

function runNodeScript(scriptPath: string, args: string[]) {
  execFileSync(process.execPath, [`node_modules/${scriptPath}`, ...args], {
    cwd: ROOT_DIRECTORY,
  });
}

/** Converts `void clear(Promise promise)` to `clear(promise:Promise)`. */
function listAbstractMethods(javaSource: string) {
  return Array.from(javaSource.matchAll(/abstract \S+ (\w+\(.*\));/g), match =>
    String(match[1])
      .replace(/(\w+) (\w+)/g, '$2:$1')
      .replace(/ /g, ''),
  );
}

function listOverrides(kotlinSource: string) {
  return Array.from(
    kotlinSource.matchAll(/override fun (\w+\([^)]*\))/g),
    match => String(match[1]).replace(/\s/g, '').replace(',)', ')'),
  );
}

// The commands of the Gradle plugin's GenerateCodegenSchemaTask and GenerateCodegenArtifactsTask.
beforeAll(() => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, codegenConfig.jsSrcsDir],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
});

afterAll(() => rmSync(outputDirectory, {recursive: true}));

describe.each([
  {
    spec: 'NativeFocusShieldSpec',
    directory: 'focus',
    moduleClass: 'FocusShieldModule',
    methodCount: 5,
  },
  {
    spec: 'NativeHeadingSpec',
    directory: 'heading',
    moduleClass: 'HeadingModule',
    methodCount: 3,
  },
])('$moduleClass', ({spec, directory, moduleClass, methodCount}) => {
  const moduleSource = readSource(
    `java/app/sukun/${directory}/${moduleClass}.kt`,
  );

  it('extends the generated class', () => {
    expect(moduleSource).toContain(`import app.sukun.specs.${spec}\n`);
    expect(moduleSource).toMatch(
      new RegExp(`class ${moduleClass}\\(.*\\) :\\s+${spec}\\(`),
    );
  });

  it('overrides every generated method with the same parameters', () => {
    const methods = listAbstractMethods(
      readSource(
        path.join(outputDirectory, `java/app/sukun/specs/${spec}.java`),
      ),
    );

    expect(methods).toHaveLength(methodCount);
    expect(listOverrides(moduleSource)).toEqual(
      expect.arrayContaining(methods),
    );
  });

  it('is registered under its generated name', () => {
    expect(readSource('java/app/sukun/SukunPackage.kt')).toContain(
      `${spec}.NAME to ::${moduleClass},`,
    );
  });
});

// Codegen passes objects as untyped maps, so the compiler cannot check their keys.
it.each([
  ['NativeFocusShield', 'focus/FocusArguments.kt'],
  ['NativeHeading', 'heading/HeadingModule.kt'],
])('uses exactly the object keys of %s in %s', (moduleName, filePath) => {
  const schema = JSON.parse(
    readSource(path.join(outputDirectory, 'schema.json')),
  );
  const expectedKeys = Object.values<{properties: {name: string}[]}>(
    schema.modules[moduleName].aliasMap,
  ).flatMap(({properties}) => properties.map(({name}) => name));

  const accessors = readSource(`java/app/sukun/${filePath}`).matchAll(
    /\b(?:get|put|require)[A-Z]\w+\("(\w+)"/g,
  );

  expect(new Set(Array.from(accessors, match => match[1]))).toEqual(
    new Set(expectedKeys),
  );
});
