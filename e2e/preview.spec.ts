import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ environment, page }) => {
  await page.goto(environment.previewUrl);
});

test('the mail inbox shows the latest sign-in code', async ({ page }) => {
  const app = page.getByTitle('Device 1').contentFrame();

  await app.getByRole('textbox').fill('cook@example.com');
  await app.getByRole('textbox').press('Enter');

  await expect(page.getByLabel('Latest sign-in code')).toHaveText(/^\d{6}$/);
});

test("the second device does not share the first device's session", async ({
  page,
  demo,
}) => {
  await page.getByRole('button', { name: demo.owner.user.email }).click();
  await page
    .getByTitle('Device 1')
    .contentFrame()
    .getByText('Frigo du bar')
    .first()
    .waitFor();

  await page.getByRole('button', { name: 'Open a second device' }).click();

  await expect(
    page
      .getByTitle('Device 2')
      .contentFrame()
      .getByRole('textbox', { name: 'Courriel' }),
  ).toBeVisible();
});

test("advancing the clock changes the device's date", async ({
  page,
  demo,
}) => {
  const app = page.getByTitle('Device 1').contentFrame();
  await page.getByRole('button', { name: demo.owner.user.email }).click();
  await app.getByText('mercredi 17 février').waitFor();

  await page.getByRole('button', { name: '+1 day' }).click();

  await expect(app.getByText('jeudi 18 février')).toBeVisible();
});

test('the Offline switch disconnects the app', async ({ page, demo }) => {
  const app = page.getByTitle('Device 1').contentFrame();
  await page.getByRole('button', { name: demo.owner.user.email }).click();
  await app.getByText('Frigo du bar').first().waitFor();

  await page.getByRole('switch', { name: 'Offline', exact: true }).check();

  await expect(app.getByText('Hors ligne')).toBeVisible();
});

test('the tablet login asks who is logging', async ({ page, demo }) => {
  const app = page.getByTitle('Device 1').contentFrame();
  await page.getByRole('button', { name: demo.tablet.user.email }).click();

  await app.getByRole('button', { name: 'Frigo du bar' }).first().click();

  await expect(app.getByText('Qui remplit le registre?')).toBeVisible();
});
