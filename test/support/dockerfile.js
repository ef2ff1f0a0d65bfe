import { statSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './builtServer';
import { runScript } from './shell';

/** Resolves to each stage's instructions, as `{ keyword, text }`, by stage name. */
export async function readDockerfileStages() {
  const dockerfile = await readFile(
    join(REPOSITORY_DIRECTORY, 'deployment/docker/Dockerfile'),
    'utf8',
  );
  const stages = {};
  let stageName;
  for (const [, keyword, text] of dockerfile.matchAll(/^([A-Z]+) (.*)$/gm)) {
    if (keyword === 'FROM') {
      stageName = text.split(' AS ')[1];
      stages[stageName] = [];
    }
    stages[stageName].push({ keyword, text });
  }
  return stages;
}

/** Like COPY, copies a file into the destination, or a directory's content. */
function buildCopyScript(text, stagesDirectory) {
  const [, sourceStage, pathList] = text.match(/^(?:--from=(\S+) )?(.*)$/);
  const sourceRoot = sourceStage
    ? join(stagesDirectory, sourceStage)
    : REPOSITORY_DIRECTORY;
  const paths = pathList.split(' ');
  const destination = paths.pop();
  const sources = paths
    .map(path => join(sourceRoot, path))
    .map(path => (statSync(path).isDirectory() ? `"${path}/."` : `"${path}"`));
  return `mkdir -p ${destination} && cp -RP ${sources.join(' ')} ${destination}`;
}

/**
 * Runs a stage's WORKDIR, COPY and RUN instructions under `stagesDirectory`, with
 * the host's Node in place of the base image. Resolves to the working directory.
 */
export async function replayStage(stagesDirectory, stageName, instructions) {
  const environment = {
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
  };
  let directory = join(stagesDirectory, stageName);
  for (const { keyword, text } of instructions) {
    if (keyword === 'WORKDIR') {
      directory = join(stagesDirectory, stageName, text);
      await mkdir(directory, { recursive: true });
    } else if (keyword === 'COPY') {
      await runScript(buildCopyScript(text, stagesDirectory), { directory });
    } else if (keyword === 'RUN') {
      await runScript(text, { directory, environment });
    }
  }
  return directory;
}
