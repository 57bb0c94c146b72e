import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

// Neither package ships type declarations.
const plist = require('plist');
const xcode = require('xcode');

type ObjectReference = {value: string};

export interface XcodeTarget {
  name: string;
  /** Build settings by configuration name, with the project's settings inherited. */
  settings: Record<'Debug' | 'Release', Record<string, string>>;
  sourcePaths: string[];
  resourcePaths: string[];
  embeddedProducts: string[];
  dependencyNames: string[];
}

export const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');
const GENERATED_DIRECTORIES = ['Pods', 'build', 'DerivedData'];

/** Every path in this module is relative to `IOS_DIRECTORY`. */
export function readText(filePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function readPropertyList(filePath: string): Record<string, unknown> {
  return plist.parse(readText(filePath));
}

export function findFiles(pattern: RegExp, directory = ''): string[] {
  return readdirSync(path.join(IOS_DIRECTORY, directory), {withFileTypes: true})
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.posix.join(directory, entry.name);
      return entry.isDirectory() ? findFiles(pattern, entryPath) : [entryPath];
    })
    .filter(filePath => pattern.test(filePath));
}

const {objects, rootObject} = xcode
  .project(path.join(IOS_DIRECTORY, 'Sukun.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const project = objects.PBXProject[rootObject];

function stripQuotes(value: unknown): string {
  return String(value).replace(/^"|"$/g, '');
}

/** Pairs each file under the object `id` with the ids of the file and of its ancestor groups. */
function collectFiles(
  id: string,
  parentPath: string,
): {ids: string[]; filePath: string}[] {
  const object =
    objects.PBXFileReference[id] ??
    objects.PBXGroup[id] ??
    objects.PBXVariantGroup[id];
  const filePath = path.posix.join(parentPath, stripQuotes(object.path ?? ''));
  const children: ObjectReference[] | undefined = object.children;
  if (!children) {
    return [{ids: [id], filePath}];
  }
  return children
    .flatMap(child => collectFiles(child.value, filePath))
    .map(file => ({...file, ids: [id, ...file.ids]}));
}

const projectFiles = collectFiles(project.mainGroup, '');

export function listReferencedPaths(): string[] {
  return projectFiles.map(file => file.filePath);
}

function listPhasePaths(
  phases: ObjectReference[],
  phaseType: string,
): string[] {
  return phases
    .flatMap(phase => objects[phaseType][phase.value]?.files ?? [])
    .map(buildFile => objects.PBXBuildFile[buildFile.value].fileRef)
    .flatMap(id => projectFiles.filter(file => file.ids.includes(id)))
    .map(file => file.filePath);
}

function readBuildSettings(
  listId: string,
  configurationName: string,
): Record<string, string> {
  const entries = [project.buildConfigurationList, listId]
    .flatMap(id => objects.XCConfigurationList[id].buildConfigurations)
    .map(reference => objects.XCBuildConfiguration[reference.value])
    .filter(configuration => configuration.name === configurationName)
    .flatMap(configuration => Object.entries(configuration.buildSettings));
  return Object.fromEntries(
    entries.map(([key, value]) => [key, stripQuotes(value)]),
  );
}

export function readTargets(): XcodeTarget[] {
  return project.targets.map((reference: ObjectReference): XcodeTarget => {
    const {name, buildPhases, buildConfigurationList, dependencies} =
      objects.PBXNativeTarget[reference.value];
    return {
      name,
      settings: {
        Debug: readBuildSettings(buildConfigurationList, 'Debug'),
        Release: readBuildSettings(buildConfigurationList, 'Release'),
      },
      sourcePaths: listPhasePaths(buildPhases, 'PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths(buildPhases, 'PBXResourcesBuildPhase'),
      embeddedProducts: listPhasePaths(buildPhases, 'PBXCopyFilesBuildPhase'),
      dependencyNames: dependencies.map(
        ({value}: ObjectReference) =>
          objects.PBXNativeTarget[objects.PBXTargetDependency[value].target]
            .name,
      ),
    };
  });
}

/** Returns the first capture group of every match. `pattern` must have the `g` flag. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
