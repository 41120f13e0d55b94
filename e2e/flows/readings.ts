import type { Page } from '@playwright/test';

const KEY_LABELS: Record<string, string> = {
  '-': 'Signe moins',
  ',': 'Virgule',
};

/** Returns the row on Today, which follows any alert of the same name. */
export function getTodayRow(page: Page, name: string) {
  return page.getByRole('button', { name }).last();
}

/** Presses one key of the app's keypad for each character of `text`. */
export async function typeTemperature(page: Page, text: string) {
  for (const character of text) {
    await page
      .getByRole('button', {
        name: KEY_LABELS[character] ?? character,
        exact: true,
      })
      .click();
  }
}

/** Opens Log Reading from Today, types `text` and presses Save. */
export async function logReading(
  page: Page,
  applianceName: string,
  text: string,
) {
  await getTodayRow(page, applianceName).click();
  await typeTemperature(page, text);
  await page.getByRole('button', { name: 'Enregistrer', exact: true }).click();
}
