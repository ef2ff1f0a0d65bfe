import { loadSampleFleet } from '../../dev/sample/loadSampleFleet';
import { startFeeds } from '../../dev/startFeeds';
import { createI18n } from '../../frontend/mobile/src/locales/createI18n';
import { openPhone } from '../support/phone';
import { startPreviewServer } from '../support/previewServer';
import { startTestServer } from '../support/testServer';
import { TOURS } from './tours';

function createTourContext({ phone, server, t, onScreen }) {
  async function returnHome() {
    const backButton = phone.getButton(t('common.back'));
    while (await backButton.isVisible()) await backButton.click();
  }

  return {
    phone,
    server,
    t,
    returnHome,
    tapButton: (key, values) => phone.tapButton(t(key, values)),
    async openVehicle(registration) {
      await returnHome();
      await phone.searchFor(registration);
    },
    /** Waits for a text, scrolls to it, and reports the screen. */
    async visitScreen(name, textKey, values) {
      await phone.getText(t(textKey, values)).first().scrollIntoViewIfNeeded();
      await phone.page.evaluate(() => document.fonts.ready);
      await onScreen(name, phone.page);
    },
  };
}

/** Loads a new sample fleet and calls `onScreen(name, page)` on every screen and notable state. */
export async function visitEveryScreen(
  browser,
  { language, onScreen, ...phoneOptions },
) {
  const server = await startTestServer();
  await loadSampleFleet(server);
  const stopFeeds = await startFeeds(server, { isFirstStart: true });
  const preview = await startPreviewServer(server.url);
  const phone = await openPhone(browser, preview.url, phoneOptions);
  try {
    const context = createTourContext({
      phone,
      server,
      onScreen,
      t: createI18n().getFixedT(language),
    });
    if (language !== 'en') await context.tapButton('common.languageName');
    for (const runTour of TOURS) await runTour(context);
  } catch (error) {
    throw new Error(
      `${error.message}\nThe screen shows:\n${await phone.readScreen()}`,
      { cause: error },
    );
  } finally {
    stopFeeds();
    await phone.context.close();
    preview.close();
    await server.close();
  }
}
