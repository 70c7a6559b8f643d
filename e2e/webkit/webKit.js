import { Builder, By } from 'selenium-webdriver';
import { eventually } from '../../server/testing/caller.js';
import { freePort, launch } from '../../server/testing/processes.js';

/** Runs in the page. WebKitGTK takes its position from a system service that CI does not have. */
function standAt(latitude, longitude) {
  navigator.permissions.query = async () => ({ state: 'granted' });
  navigator.geolocation.getCurrentPosition = (report) =>
    report({ coords: { latitude, longitude, accuracy: 20 }, timestamp: Date.now() });
}

/** Debian's WebKitGTK, the engine of Safari, in a phone-sized window on a screen of its own. */
export async function openWebKit(context) {
  const stops = [];
  context.after(async () => {
    for (const stop of stops.reverse()) await stop();
  });

  const screen = launch('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp']);
  stops.push(() => screen.stop());
  const [display] = await screen.until(() => screen.output().match(/^\d+$/m), 'a screen');
  const port = await freePort();
  const env = { ...process.env, DISPLAY: `:${display}`, LC_ALL: 'C.UTF-8', no_proxy: '*' };
  const service = launch('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], { env });
  stops.push(() => service.stop());
  const address = `http://127.0.0.1:${port}`;
  await service.until(() => fetch(`${address}/status`).catch(() => null), "WebKit's driver");
  const driver = await new Builder()
    .usingServer(address)
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  stops.push(() => driver.quit());
  await driver.manage().window().setRect({ width: 390, height: 900 });

  /** The first such element that is on the screen on top. */
  const find = (xpath) =>
    eventually(async () => {
      for (const element of await driver.findElements(By.xpath(xpath))) {
        if (await element.isDisplayed().catch(() => false)) return element;
      }
      return null;
    }, xpath).catch(async (error) => {
      const text = await driver.findElement(By.css('body')).getText();
      throw new Error(`${error.message}. The page says:\n${text}`);
    });
  const field = (label) => find(`//*[self::input or self::textarea][@aria-label="${label}"]`);
  const control = (name) =>
    find(
      `//*[@role="button" or @role="checkbox"][not(@aria-disabled="true")]` +
        `[@aria-label="${name}" or .//*[starts-with(text(), "${name}")]]`
    );

  return {
    driver,
    field,
    standAt: ({ lat, lng }) => driver.executeScript(standAt, lat, lng),
    shown: (text) => find(`//*[contains(text(), "${text}")]`),
    type: async (label, text) => (await field(label)).sendKeys(text),
    async tap(name) {
      const element = await control(name);
      // The app shields a new screen from a second tap for a moment.
      await eventually(() => driver.executeScript(isUncovered, element), `${name} to be uncovered`);
      await element.click();
    },
  };
}

/** Runs in the page. */
function isUncovered(element) {
  element.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}
