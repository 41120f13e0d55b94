import type { PhotoReadResponse } from '@frimas/domain/api/media';
import { act, screen, waitFor } from '@testing-library/react-native';
import { holdResponse } from '../../testing/holdResponse';
import { typeTemperature } from '../../testing/readingActions';
import { renderApp, type TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { acceptUploads, listFilePaths } from '../../testing/testPhotos';
import { saveAppliance } from '../../testing/testRecords';

const READ_ROUTE = 'POST /readings/photo-read';

let backend: FakeBackend;
let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  backend = createFakeBackend();
  acceptUploads(backend);
  setProposal({ valueC: 2.8 });
  device = await createOwnerDevice(backend);
  await saveAppliance(device, { name: 'Chambre froide' });
});

function setProposal(proposal: Partial<PhotoReadResponse>) {
  backend.routes[READ_ROUTE] = () => ({ confidence: 0.99, ...proposal });
}

async function pressButton(label: string | RegExp) {
  const [button] = await screen.findAllByLabelText(label);
  await user.press(button);
}

async function openLogReading() {
  user = await renderApp(device);
  await user.press(await screen.findByText('Chambre froide'));
  await screen.findByText('Nouveau relevé');
}

async function takePhoto() {
  await openLogReading();
  await pressButton('Lire par photo');
  await pressButton('Prendre la photo');
  await screen.findByText('Lecture par photo');
}

async function enterManually(text: string) {
  await pressButton('Saisir manuellement');
  await typeTemperature(user, text);
}

async function waitForSavedReading() {
  await screen.findByText(/enregistré$/);
  return (await device.listRecords('reading'))[0];
}

test('a confirmed proposal is saved with source photo', async () => {
  await takePhoto();

  await pressButton('Confirmer');

  expect(await waitForSavedReading()).toMatchObject({
    valueC: 2.8,
    source: 'photo',
    photoProposedC: 2.8,
    mediaId: expect.any(String),
  });
});

test('an edited proposal is saved with source manual', async () => {
  await takePhoto();

  await pressButton('Modifier la valeur');
  await pressButton('Effacer');
  await typeTemperature(user, '9');
  await pressButton('Enregistrer');

  expect(await waitForSavedReading()).toMatchObject({
    valueC: 2.9,
    source: 'manual',
    photoProposedC: 2.8,
  });
});

test('a confirmed proposal that is out of range needs a corrective action', async () => {
  setProposal({ valueC: 7 });
  await takePhoto();

  await pressButton('Confirmer');

  expect(
    await screen.findByRole('heading', { name: 'Mesure corrective' }),
  ).toBeOnTheScreen();
  expect(await device.listRecords('reading')).toEqual([]);
});

test('a confirmed proposal gets the suspected-input question', async () => {
  setProposal({ valueC: 38 });
  await takePhoto();

  await pressButton('Confirmer');

  expect(await screen.findByText('Le thermomètre est-il en °F?')).toBeVisible();
});

test('a conversion from °F is stated', async () => {
  setProposal({ valueC: 3.3, displayUnit: 'F', displayValue: 38 });

  await takePhoto();

  expect(
    await screen.findByText(
      'L’afficheur est en °F : 38 °F a été converti en 3,3 °C.',
    ),
  ).toBeVisible();
});

describe('a display with no unit', () => {
  beforeEach(async () => {
    setProposal({ valueC: 38, displayUnit: null, displayValue: 38 });
    await takePhoto();
    await pressButton('C’est 38 °F');
  });

  test('is converted when the user selects °F', async () => {
    await pressButton('Confirmer');

    expect(await waitForSavedReading()).toMatchObject({
      valueC: 3.3,
      source: 'photo',
      photoProposedC: 3.3,
    });
  });

  test('does not pass its selected unit to a retaken photo', async () => {
    setProposal({ valueC: 2.8, displayUnit: 'C', displayValue: 2.8 });

    await pressButton('Reprendre la photo');
    await pressButton('Prendre la photo');

    expect(await screen.findByLabelText('Température : 2,8 °C')).toBeVisible();
  });
});

test('a null proposal says that the display could not be read', async () => {
  setProposal({ valueC: null, confidence: 0.4 });

  await takePhoto();

  expect(
    await screen.findByText('Impossible de lire l’afficheur'),
  ).toBeVisible();
});

test('a read is abandoned after 10 s', async () => {
  holdResponse(backend, READ_ROUTE);
  await takePhoto();

  await act(async () => device.clock.advanceTime(10_000));

  expect(
    await screen.findByText('La lecture prend trop de temps'),
  ).toBeVisible();
});

test('a false offline flag does not prevent the read', async () => {
  device.services.connectivity.setOnline(false);
  device.network.setFaults({ isOffline: true, url: '/sync/pull' });

  await takePhoto();

  expect(await screen.findByLabelText('Température : 2,8 °C')).toBeVisible();
});

test.each([
  'image_invalid',
  'payload_too_large',
  'unsupported_media_type',
] as const)(
  'after %s, the reading is saved from the keypad',
  async errorCode => {
    device.network.setFaults({ errorCode, url: '/media' });
    await takePhoto();
    await screen.findByText('La lecture est indisponible');

    await enterManually('3');
    await pressButton('Enregistrer');

    expect(await waitForSavedReading()).toMatchObject({
      valueC: 3,
      source: 'manual',
      photoProposedC: null,
    });
  },
);

test('a late proposal does not overwrite the typed value', async () => {
  const readStarted = holdResponse(backend, READ_ROUTE);
  await takePhoto();
  await enterManually('3,5');

  const releaseResponse = await readStarted;
  releaseResponse();
  await screen.findByLabelText('Lu : 2,8 °C');
  await pressButton('Enregistrer');

  expect(await waitForSavedReading()).toMatchObject({
    valueC: 3.5,
    source: 'manual',
    photoProposedC: 2.8,
  });
});

test('a retaken photo does not show the previous proposal', async () => {
  await takePhoto();
  await screen.findByLabelText('Confirmer');
  holdResponse(backend, READ_ROUTE);

  await pressButton('Reprendre la photo');
  await pressButton('Prendre la photo');

  expect(await screen.findByText('Lecture de l’afficheur…')).toBeVisible();
});

test('retaking deletes the previous file', async () => {
  await takePhoto();
  const [previousPath] = listFilePaths(device);

  await pressButton('Reprendre la photo');
  await pressButton('Prendre la photo');

  await waitFor(() =>
    expect(listFilePaths(device)).not.toContain(previousPath),
  );
});

test('leaving without saving deletes the file', async () => {
  await takePhoto();

  await pressButton('Retour');
  await pressButton('Retour');
  await pressButton('Quitter sans enregistrer');

  await waitFor(() => expect(listFilePaths(device)).toEqual([]));
});

test('going back from the camera keeps the typed value', async () => {
  await openLogReading();
  await typeTemperature(user, '3');
  await pressButton('Lire par photo');

  await pressButton('Retour');

  expect(await screen.findByLabelText('Température : 3 °C')).toBeVisible();
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    device.services.camera.setPermission('denied');
    await openLogReading();
    await screen.findByLabelText('Caméra bloquée');
  });

  test('the photo button is hidden', () => {
    expect(screen.queryByLabelText('Lire par photo')).toBeNull();
  });

  test('the explanation opens the system settings', async () => {
    const openAppSettings = jest.spyOn(
      device.services.systemSettings,
      'openAppSettings',
    );

    await pressButton('Caméra bloquée');
    await pressButton('Ouvrir les réglages');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in the settings applies on foreground', async () => {
    await act(async () => device.services.lifecycle.setForeground(false));
    device.services.camera.setPermission('granted');

    await act(async () => device.services.lifecycle.setForeground(true));

    expect(await screen.findByLabelText('Lire par photo')).toBeVisible();
  });
});
