import { join } from 'node:path';
import xcode from 'xcode';
import { APP_DIRECTORY } from './appFiles';

const { objects } = xcode
  .project(join(APP_DIRECTORY, 'ios/Badlo.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

// The parser keeps the quotes around values, and stores comments as strings beside the objects.
const removeQuotes = value => String(value).replace(/^"|"$/g, '');
const listObjects = type =>
  Object.values(objects[type]).filter(({ isa }) => isa);

/** Returns the files that the Resources phase copies, relative to `ios/`. */
export function listResourcePaths() {
  const [phase] = listObjects('PBXResourcesBuildPhase');
  return phase.files
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .flatMap(
      id =>
        objects.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? id,
    )
    .map(id => removeQuotes(objects.PBXFileReference[id].path));
}

/** Returns the distinct values of a build setting across all configurations. */
export function listSettingValues(name) {
  const values = listObjects('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings[name] ?? [],
  );
  return [...new Set(values.map(removeQuotes))];
}
