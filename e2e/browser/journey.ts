import { HOME_ZONE, openStage, zoneLabeller } from '../stage';

import { launchBrowser, openTab } from './browser';

let browser;
beforeAll(async () => void (browser = await launchBrowser()));
afterAll(() => browser.close());

/** Gives the function that defines a journey for browsers in this zone. */
export const journeyIn = (timezoneId) => (name, play, timeout?) =>
  test(
    name,
    async () => {
      const stage = await openStage(process.cwd());
      const tabs = [];
      async function phone(options) {
        tabs.push(
          await openTab(browser, stage.url, { timezoneId, ...options })
        );
        return tabs.at(-1);
      }
      try {
        await play({ ...stage, phone, zoned: zoneLabeller(timezoneId) });
        expect(tabs.flatMap(({ problems }) => problems)).toEqual([]);
      } catch (error) {
        await tabs.at(-1)?.page.screenshot({
          path: `.cache/failures/${name.replace(/\W+/g, '-')}.png`,
        });
        throw error;
      } finally {
        await Promise.all(tabs.map((tab) => tab.close()));
        await stage.close();
      }
    },
    timeout
  );

export const journey = journeyIn(HOME_ZONE);
