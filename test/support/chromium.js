import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
    PROGRAM_NAMES.map(name => join(directory, name)),
  );
  const path =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => existsSync(candidate));
  if (!path)
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  return path;
}

export function launchChromium(args = []) {
  return chromium.launch({ executablePath: findChromium(), args });
}
