import {
  createRestaurant,
  joinRestaurant,
  signIn,
  signOut,
} from './flows/account';
import { expect, test } from './support/fixtures';

test('a new user who creates a restaurant becomes its owner', async ({
  openDevice,
  readSignInCode,
}) => {
  const { page } = await openDevice();

  await signIn(page, 'marie@example.com', readSignInCode);
  await createRestaurant(page);
  await page.getByRole('tab', { name: 'Réglages' }).click();

  await expect(page.getByText('Exploitant', { exact: true })).toBeVisible();
});

test('a lower-case invite code with a space joins as staff', async ({
  openDevice,
  readSignInCode,
  owner,
}) => {
  const { page } = await openDevice();
  const inviteCode = owner.restaurant.inviteCode!.toLowerCase();

  await signIn(page, 'samuel@example.com', readSignInCode);
  await joinRestaurant(
    page,
    `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`,
  );
  await page.getByRole('tab', { name: 'Réglages' }).click();

  await expect(page.getByText('Personnel', { exact: true })).toBeVisible();
});

test('an unknown invite code shows an error', async ({
  openDevice,
  readSignInCode,
}) => {
  const { page } = await openDevice();

  await signIn(page, 'samuel@example.com', readSignInCode);
  await joinRestaurant(page, 'AAAAAAAA');

  await expect(page.getByRole('alert')).toContainText(
    'Ce code d’invitation n’est pas valide',
  );
});

test('a signed-in app starts offline with an expired access token', async ({
  openDevice,
  owner,
  clock,
}) => {
  const device = await openDevice(owner);
  const settingsTab = device.page.getByRole('tab', { name: 'Réglages' });
  await settingsTab.waitFor();
  await device.setOffline(true);
  await clock.advanceTime(24 * 60 * 60 * 1000);

  await device.restartApp();

  await expect(settingsTab).toBeVisible();
});

test('sign-out returns to Sign in', async ({ openDevice, owner }) => {
  const { page } = await openDevice(owner);

  await signOut(page);

  await expect(page.getByLabel('Courriel')).toBeVisible();
});

test('the selected language persists across a restart', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const englishButton = device.page.getByRole('button', { name: 'Get a code' });
  await device.page.getByRole('radio', { name: 'English' }).click();
  await englishButton.waitFor();

  await device.restartApp();

  await expect(englishButton).toBeVisible();
});
