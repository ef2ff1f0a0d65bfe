import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from '../support/builtServer';
import { launchChromium } from '../support/chromium';
import prepareTestRun from '../support/globalSetup';
import finishTestRun from '../support/globalTeardown';
import { visitEveryScreen } from './visitEveryScreen';

const STRIP_SCREENS = [
  'home',
  'vehicle',
  'exchange-unlock',
  'statement',
  'audit-log',
];
const STRIP_GAP_PX = 32;
const ANIMATION_MS = 400;

async function writeReadmeStrip(paths) {
  await sharp(paths, {
    join: { across: paths.length, shim: STRIP_GAP_PX, background: '#c5cce0' },
  })
    .png({ palette: true })
    .toFile(join(REPOSITORY_DIRECTORY, 'docs/screens.png'));
}

async function takeScreenshots() {
  const options = {
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '360' },
  };
  const { language, width } = parseArgs({ options }).values;
  const outputDirectory = join(
    REPOSITORY_DIRECTORY,
    `.cache/screens/${language}-${width}`,
  );
  const getPath = name => join(outputDirectory, `${name}.png`);

  async function saveScreenshot(name, page) {
    await sleep(ANIMATION_MS);
    if (STRIP_SCREENS.includes(name))
      await page.getByRole('status').waitFor({ state: 'detached' });
    await page.screenshot({ path: getPath(name) });
  }

  await prepareTestRun();
  const browser = await launchChromium();
  try {
    await visitEveryScreen(browser, {
      language,
      width: Number(width),
      deviceScaleFactor: 2,
      onScreen: saveScreenshot,
    });
  } finally {
    await browser.close();
    await finishTestRun();
  }
  if (language === 'en' && width === '360')
    await writeReadmeStrip(STRIP_SCREENS.map(getPath));
  console.log(`Screenshots are in ${outputDirectory}`);
}

takeScreenshots();
