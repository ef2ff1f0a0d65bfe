import { launchChromium } from './chromium';
import { openPhone } from './phone';
import { startPreviewServer } from './previewServer';
import { TEST_PASSWORD } from './testServer';

/** Gives a test file phones that talk to `server`. An uncaught error in a page fails its test. */
export function setUpPhones(server, { getChromiumArguments } = {}) {
  let browser;
  let preview;
  const phones = [];

  beforeAll(async () => {
    browser = await launchChromium(await getChromiumArguments?.());
    preview = await startPreviewServer(server.url);
  });

  afterEach(async () => {
    const usedPhones = phones.splice(0);
    await Promise.all(usedPhones.map(phone => phone.context.close()));
    expect(usedPhones.flatMap(phone => phone.pageErrors)).toEqual([]);
  });

  afterAll(async () => {
    await browser.close();
    preview.close();
  });

  async function openApp(options) {
    const phone = await openPhone(browser, preview.url, options);
    phones.push(phone);
    return phone;
  }

  async function openHome(staff, options) {
    const phone = await openApp(options);
    await phone.submitCredentials(staff.authSubject, TEST_PASSWORD);
    await phone.expectText('My Issues');
    return phone;
  }

  async function openVehicle(staff, vehicle, options) {
    const phone = await openHome(staff, options);
    await phone.searchFor(vehicle.registration);
    await phone.expectText('Unlock Battery');
    return phone;
  }

  return { openApp, openHome, openVehicle };
}
