import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { APP_DIRECTORY } from './appFiles';

export const MAIN_DIRECTORY = join(APP_DIRECTORY, 'android/app/src/main');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

/** Attributes become properties, without their namespace prefix. Throws on malformed XML. */
export function readXml(directory, path) {
  return parser.parse(readFileSync(join(directory, path), 'utf8'), true);
}

export const readManifest = directory =>
  readXml(directory, 'AndroidManifest.xml').manifest;

export function listPermissions(manifest) {
  return (manifest['uses-permission'] ?? []).map(({ name, node }) => ({
    name: name.replace('android.permission.', ''),
    isRemoved: node === 'remove',
  }));
}
