/** `npm run generate:screenshots`: captures the demo restaurant for the README and the user guides. */

import { LANGUAGE_TAGS, LOCALES } from '@frimas/domain/locale';
import type { Page } from '@playwright/test';
import { englishCatalog, frenchCatalog } from '../../src/i18n/catalogs';
import { test } from '../support/fixtures';
import { writeMontage } from './writeMontage';

const CATALOGS = { fr: frenchCatalog, en: englishCatalog };
const RENDER_DELAY_MS = 1500;

async function captureScreen(page: Page) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

for (const locale of LOCALES) {
  const text = CATALOGS[locale];

  test.describe(locale, () => {
    test.use({ locale: LANGUAGE_TAGS[locale] });

    test('captures the demo', async ({ openDevice, demo }) => {
      const { page } = await openDevice(demo.owner);
      await page.addStyleTag({ content: '.notifications { display: none }' });
      const walkIn = page.getByRole('button', { name: 'Chambre froide' });

      await walkIn.waitFor();
      const today = await captureScreen(page);

      await walkIn.click();
      for (const key of ['3', text.readings.keys.decimal, '5']) {
        await pressButton(page, key);
      }
      const logReading = await captureScreen(page);
      await pressButton(page, text.common.save);

      await page.getByRole('tab', { name: text.common.tabs.history }).click();
      await page.getByText(/^Chambre froide\s?:/).waitFor({ state: 'hidden' });
      const history = await captureScreen(page);
      await pressButton(page, text.history.openInspection);
      const inspection = await captureScreen(page);
      await pressButton(page, text.common.back);

      await page
        .getByRole('tab', { name: text.common.tabs.appliances })
        .click();
      await walkIn.click();
      const applianceDetail = await captureScreen(page);
      await pressButton(page, text.common.back);

      await page.getByRole('tab', { name: text.common.tabs.menu }).click();
      const menu = await captureScreen(page);
      await pressButton(page, text.recall.title);
      await page.getByPlaceholder(text.recall.search).fill('saumon');
      const recall = await captureScreen(page);

      await page.goto(`${demo.restaurant.menuUrl}?lang=${locale}`);
      await page.getByRole('checkbox', { name: /^S[eé]same/ }).check();
      await page
        .getByRole('heading', { name: /tartare/i })
        .evaluate(heading =>
          window.scrollBy(0, heading.getBoundingClientRect().top - 70),
        );
      const publicMenu = await captureScreen(page);

      await writeMontage(`overview.${locale}.png`, [
        today,
        logReading,
        inspection,
        publicMenu,
      ]);
      await writeMontage(`records.${locale}.png`, [
        applianceDetail,
        history,
        menu,
        recall,
      ]);
    });
  });
}
