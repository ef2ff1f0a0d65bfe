import { visitEveryScreen } from '../screenshots/visitEveryScreen';
import { launchChromium } from '../support/chromium';
import { auditScreen, enlargeText } from './screenAudit';

const TOUR_TIMEOUT_MS = 400_000;

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

test.each([
  ['en', 320, 1],
  ['en', 412, 1],
  ['hi', 320, 1],
  ['hi', 412, 1],
  ['en', 320, 1.5],
])(
  'every screen in %s at %i dp with text at %d× is accessible, fits and is translated',
  async (language, width, textScale) => {
    const problems = [];
    async function onScreen(name, page) {
      if (textScale > 1) await page.evaluate(enlargeText, textScale);
      problems.push(
        ...(await auditScreen(page)).map(problem => `${name}: ${problem}`),
      );
    }
    await visitEveryScreen(browser, { language, width, onScreen });
    expect(problems).toEqual([]);
  },
  TOUR_TIMEOUT_MS,
);
