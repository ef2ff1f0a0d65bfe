import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from './appFiles';

const CLI_PATH = join(REPOSITORY_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = join(
  REPOSITORY_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform],
);

const runProgram = promisify(execFile);

export function runReactNative(commandArguments, environment) {
  return runProgram(process.execPath, [CLI_PATH, ...commandArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

export const runHermesCompiler = commandArguments =>
  runProgram(HERMESC_PATH, commandArguments);

/** Returns a temporary directory that is removed after the enclosing suite. */
export function setUpOutputDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'badlo-native-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
