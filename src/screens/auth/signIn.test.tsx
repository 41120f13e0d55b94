import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestDevice, type TestDevice } from '../../testing/testDevice';

async function requestCode(device: TestDevice) {
  const user = await renderApp(device);
  await user.paste(screen.getByLabelText('Courriel'), ' Marie@Example.CA ');
  await user.press(screen.getByLabelText('Recevoir un code'));
}

test('code entry shows the normalized e-mail address', async () => {
  await requestCode(await createTestDevice());

  expect(await screen.findByText('marie@example.ca')).toBeVisible();
});

test('a pasted code that contains a space signs in', async () => {
  await requestCode(await createTestDevice());

  await fireEventAsync.changeText(
    await screen.findByLabelText('Code à 6 chiffres'),
    '123 456',
  );

  expect(await screen.findByLabelText('Créer le restaurant')).toBeVisible();
});

test.each([
  [{ isOffline: true }, /Impossible de joindre le serveur/],
  [{ errorCode: 'rate_limited' }, /Trop de tentatives/],
  [{ errorCode: 'mail_unavailable' }, /Le courriel n’a pas pu être envoyé/],
] as const)(
  'a code request under the fault %j shows its cause',
  async (faults, expected) => {
    const device = await createTestDevice();
    device.network.setFaults(faults);

    await requestCode(device);

    expect(await screen.findByText(expected)).toBeVisible();
  },
);

test('a code request that times out offers a retry', async () => {
  const device = await createTestDevice();
  device.network.setFaults({ delayMs: 60_000 });
  await requestCode(device);

  await act(async () => device.clock.advanceTime(10_000));

  expect(await screen.findByLabelText('Réessayer')).toBeEnabled();
});

test('a wrong code shows an error', async () => {
  await requestCode(await createTestDevice());

  await fireEventAsync.changeText(
    await screen.findByLabelText('Code à 6 chiffres'),
    '000000',
  );

  expect(await screen.findByText(/Ce code n’est pas le bon/)).toBeVisible();
});

test('the typed code is kept when the server is unreachable', async () => {
  const device = await createTestDevice();
  await requestCode(device);
  const codeInput = await screen.findByLabelText('Code à 6 chiffres');
  device.network.setFaults({ isOffline: true });

  await fireEventAsync.changeText(codeInput, '123456');
  await screen.findByLabelText('Réessayer');

  expect(codeInput).toHaveDisplayValue('123456');
});

test('resend is unavailable 29 seconds after the code request', async () => {
  const device = await createTestDevice();
  await requestCode(device);
  await screen.findByLabelText('Code à 6 chiffres');

  await act(async () => device.clock.advanceTime(29_000));

  expect(screen.getByText('Nouvel envoi possible dans 1 s')).toBeVisible();
});

test('resend is available 30 seconds after the code request', async () => {
  const device = await createTestDevice();
  await requestCode(device);
  await screen.findByLabelText('Code à 6 chiffres');

  await act(async () => device.clock.advanceTime(30_000));

  expect(screen.getByLabelText('Renvoyer le code')).toBeEnabled();
});
