import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveDelivery } from '../../testing/traceabilityRecords';

let device: TestDevice;

beforeEach(async () => {
  device = await createOwnerDevice();
});

async function openForm() {
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Inscrire une livraison'));
  await screen.findByLabelText('Fournisseur');
  return user;
}

test('a delivery with neither photo nor product is refused', async () => {
  const user = await openForm();
  await user.paste(screen.getByLabelText('Fournisseur'), 'Ferme du Nord');

  await user.press(screen.getByLabelText('Enregistrer'));

  expect(
    await screen.findByText(
      'Prenez la facture en photo ou ajoutez un produit.',
    ),
  ).toBeOnTheScreen();
});

test('a refused delivery is saved with its typed values', async () => {
  const user = await openForm();
  await user.paste(screen.getByLabelText('Fournisseur'), ' Ferme du Nord ');
  await user.press(screen.getByLabelText('Refusée'));
  await user.press(screen.getByLabelText('Ajouter un produit'));
  await user.paste(screen.getByLabelText('Produit 1'), 'Poulet');
  await user.paste(screen.getByLabelText('Température à la réception'), '8,5');

  await user.press(screen.getByLabelText('Enregistrer'));

  await screen.findByText(/Livraison inscrite/);
  expect(await device.listRecords('delivery')).toMatchObject([
    {
      supplier: 'Ferme du Nord',
      status: 'refused',
      lines: [{ product: 'Poulet' }],
      temperatureC: 8.5,
    },
  ]);
});

test('the chip of a recent supplier fills the field', async () => {
  await saveDelivery(device, { supplier: 'Ferme du Nord' });
  const user = await openForm();

  await user.press(await screen.findByLabelText('Ferme du Nord'));

  expect(screen.getByLabelText('Fournisseur')).toHaveDisplayValue(
    'Ferme du Nord',
  );
});

test('editing a lot from History appends a correction', async () => {
  const original = await saveDelivery(device);
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Historique'));
  await user.press(await screen.findByText('Test supplier'));
  await user.press(await screen.findByLabelText('Modifier'));
  await user.paste(await screen.findByLabelText('Lot ou origine'), 'L-2213');

  await user.press(screen.getByLabelText('Enregistrer'));

  await screen.findByText('Modification enregistrée');
  expect(await device.listRecords('delivery')).toMatchObject([
    { amendsId: null, lines: [{ lotOrOrigin: 'L-2231' }] },
    { amendsId: original.id, lines: [{ lotOrOrigin: 'L-2213' }] },
  ]);
});
