import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from '../../scripts/project';

const REPEATED_ELEMENTS = [
  'uses-permission',
  'uses-permission-sdk-23',
  'uses-feature',
  'service',
  'exclude',
];

export function readXml(filePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => REPEATED_ELEMENTS.includes(name),
  }).parse(readProjectFile(filePath));
}

export function readPlist(filePath) {
  return plist.parse(readProjectFile(filePath));
}

export function listFileNames(directory, extension) {
  return listProjectFiles(directory, extension).map(filePath =>
    path.basename(filePath),
  );
}

/** Returns the first capture group of each match in the files, and throws if there is none. */
export function findInSources(directory, extension, pattern) {
  const matches = listProjectFiles(directory, extension).flatMap(filePath =>
    [...readProjectFile(filePath).matchAll(pattern)].map(match => match[1]),
  );
  if (matches.length === 0) {
    throw new Error(`No ${extension} file in ${directory} matches ${pattern}`);
  }
  return [...new Set(matches)];
}

const removeQuotes = text => text.replace(/^"|"$/g, '');

export function readXcodeProject() {
  const { objects, rootObject } = xcode
    .project(resolveProjectPath('ios/Tautline.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const objectById = Object.assign({}, ...Object.values(objects));
  const resolveList = references =>
    references.map(({ value }) => objectById[value]);
  const project = objectById[rootObject];

  const pathById = new Map();
  const collectPaths = (id, parentDirectory) => {
    const node = objectById[id];
    if (node.sourceTree !== '"<group>"') {
      return;
    }
    const nodePath = path.posix.join(
      parentDirectory,
      removeQuotes(node.path ?? ''),
    );
    if (node.children) {
      node.children.forEach(({ value }) => collectPaths(value, nodePath));
    } else {
      pathById.set(id, nodePath);
    }
  };
  collectPaths(project.mainGroup, 'ios');

  const listSettings = owner =>
    resolveList(
      objectById[owner.buildConfigurationList].buildConfigurations,
    ).map(({ buildSettings }) => buildSettings);

  const getTarget = name => {
    const target = resolveList(project.targets).find(
      candidate => candidate.name === name,
    );
    const listPhasePaths = isa =>
      resolveList(target.buildPhases)
        .filter(phase => phase.isa === isa)
        .flatMap(phase => resolveList(phase.files))
        .map(({ fileRef }) => pathById.get(fileRef));
    return {
      sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
      embeddedPaths: listPhasePaths('PBXCopyFilesBuildPhase'),
      dependencies: target.dependencies,
      settings: listSettings(target),
    };
  };

  return {
    filePaths: [...pathById.values()],
    settings: listSettings(project),
    getTarget,
  };
}
