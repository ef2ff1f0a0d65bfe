import { join } from 'node:path';
import { PREVIEW_DIRECTORY } from './previewServer';
import { waitUntil } from './waitUntil';

const ACTION_TIMEOUT_MS = 25_000;

/** Opens the preview in a new browser profile, and returns what an agent can do with a phone. */
export async function openPhone(
  browser,
  previewUrl,
  { width = 360, height = 740, controls = {}, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    ...contextOptions,
  });
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(previewUrl);

  // Screens lower in the stack stay in the document, hidden.
  const getText = text =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const getField = label =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const getButton = name =>
    page
      .getByRole('button', { name, exact: true })
      .or(
        page
          .getByRole('button')
          .filter({ has: page.getByText(name, { exact: true }) }),
      );

  /** react-native-web blurs a submitted field on a zero timer, which must fire before the next input. */
  async function submitField() {
    await page.keyboard.press('Enter');
    await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 0)));
  }

  const phone = {
    page,
    context,
    pageErrors,
    getText,
    getField,
    getButton,
    tapButton: name => getButton(name).last().click(),
    chooseOption: name =>
      page
        .getByRole('radio')
        .filter({ has: page.getByText(name, { exact: true }) })
        .click(),
    fillField: (label, text) => getField(label).fill(text),
    pickValue: (label, optionLabel) =>
      getField(label).selectOption({ label: optionLabel }),
    /** Fails unless `text` appears. */
    expectText: (text, timeout) => getText(text).first().waitFor({ timeout }),
    expectNoText: text => getText(text).first().waitFor({ state: 'detached' }),
    readScreen: () => page.locator('#root').innerText(),
    setControl: (name, value) =>
      page.evaluate(
        entry => localStorage.setItem(...entry),
        [`control:${name}`, value],
      ),

    loseNextReply: path =>
      page.route(
        `**/api${path}`,
        route => route.fetch().then(() => route.abort()),
        { times: 1 },
      ),

    /** Scrolls a list until it renders `text`, and fails if it never does. */
    async scrollToText(text) {
      await page.mouse.move(width / 2, height - 50);
      await waitUntil(async () => {
        await page.mouse.wheel(0, height);
        return getText(text).isVisible();
      });
    },

    async expectToast(text) {
      const toast = await page
        .getByRole('status')
        .getByText(text)
        .elementHandle();
      await page.waitForFunction(
        element => element.getBoundingClientRect().bottom <= window.innerHeight,
        toast,
      );
    },

    /** Reloads the page. The app's own files come from disk, as on a phone, so this works with the network cut. */
    async restartApp() {
      await page.route(/\/(phone\.html|assets\/.*)$/, route =>
        route.fulfill({
          path: join(
            PREVIEW_DIRECTORY,
            new URL(route.request().url()).pathname,
          ),
        }),
      );
      await page.reload();
    },

    /** Shows a code to the open scanner. */
    async showCode(code) {
      await page.locator('video').waitFor();
      await page.evaluate(
        content => new BroadcastChannel('scanned-code').postMessage(content),
        code,
      );
    },

    async searchFor(query) {
      await page.getByRole('searchbox').fill(query);
      await submitField();
    },

    async submitCredentials(email, password) {
      await page.locator('[autocomplete=email]').fill(email);
      await page.locator('[autocomplete=current-password]').fill(password);
      await submitField();
    },
  };
  for (const [name, value] of Object.entries(controls))
    await phone.setControl(name, value);
  return phone;
}
