import { createIngredient } from '@frimas/domain/testing/ingredients';
import { act, screen } from '@testing-library/react-native';
import { openMenuTab, saveDish } from '../../testing/menuActions';
import { pressButton } from '../../testing/pressButton';
import type { TestUser } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';

let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  device = await createOwnerDevice();
});

async function fillField(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

async function addIngredient(name: string) {
  await pressButton('Ajouter un ingrédient');
  await fillField('Ingrédient', name);
  await pressButton('Terminé');
}

async function waitForSavedDishes() {
  await screen.findByText(/^Plat (enregistré|archivé)/);
  return device.listRecords('dish');
}

async function saveWithConfirmation() {
  await pressButton('Enregistrer');
  await pressButton('Confirmer et enregistrer');
  return waitForSavedDishes();
}

describe('a new dish', () => {
  beforeEach(async () => {
    device.setOnline(false);
    user = await openMenuTab(device);
    await pressButton('Ajouter un plat');
    await fillField('Nom du plat', 'Falafel');
  });

  test('is not saved before its allergens are confirmed', async () => {
    await pressButton('Enregistrer');
    await screen.findByText('Confirmez les allergènes');

    expect(await device.listRecords('dish')).toEqual([]);
  });

  test('declares gluten with wheat', async () => {
    await pressButton('Blé ou triticale');

    expect(await saveWithConfirmation()).toMatchObject([
      { name: 'Falafel', allergens: ['wheat', 'gluten'] },
    ]);
  });

  test('does not declare a hinted allergen automatically', async () => {
    await addIngredient('Tahini');

    expect(await saveWithConfirmation()).toMatchObject([{ allergens: [] }]);
  });

  test('declares a hinted allergen that the owner selects', async () => {
    await addIngredient('Tahini');
    await pressButton('Enregistrer');
    await pressButton(/^Sésame, Possible dans\s: Tahini$/);
    await pressButton('Confirmer et enregistrer');

    expect(await waitForSavedDishes()).toMatchObject([
      { allergens: ['sesame'] },
    ]);
  });

  test('takes several ingredients from one sheet', async () => {
    await pressButton('Ajouter un ingrédient');
    await fillField('Ingrédient', 'Persil');
    await fillField('Lot ou origine', 'P-1');
    await pressButton('Ajouter un autre');
    await fillField('Ingrédient', 'Ail');
    await pressButton('Terminé');

    const [{ ingredients }] = await saveWithConfirmation();

    expect(ingredients).toMatchObject([
      { name: 'Persil', lotOrOrigin: 'P-1' },
      { name: 'Ail', lotOrOrigin: '' },
    ]);
  });

  test('ignores an ingredient left blank', async () => {
    await pressButton('Ajouter un ingrédient');
    await pressButton('Terminé');

    expect(screen.queryByText('Nouvel ingrédient')).toBeNull();
  });

  test('is refused with an overlong name', async () => {
    await fillField('Nom du plat', 'x'.repeat(101));
    await pressButton('Enregistrer');

    expect(
      await screen.findByText('Entrez au plus 100 caractères.'),
    ).toBeVisible();
  });

  test('asks before a half-typed ingredient is discarded', async () => {
    await pressButton('Ajouter un ingrédient');
    await fillField('Ingrédient', 'Tahini');
    await pressButton('Fermer');

    expect(await screen.findByText('Quitter sans enregistrer?')).toBeVisible();
  });
});

describe('an existing dish', () => {
  const ingredients = [createIngredient({ name: 'Fèves germées' })];

  beforeEach(async () => {
    await saveDish(device, { ingredients });
    user = await openMenuTab(device);
    await user.press(await screen.findByText('Pad thai'));
  });

  test('is renamed without a confirmation', async () => {
    await fillField('Nom du plat', 'Pad thaï maison');
    await pressButton('Enregistrer');

    expect(await waitForSavedDishes()).toMatchObject([
      { name: 'Pad thaï maison' },
    ]);
  });

  test('needs a confirmation to lose an allergen', async () => {
    await pressButton('Arachides');
    await pressButton('Enregistrer');

    expect(await screen.findByText('Confirmez les allergènes')).toBeVisible();
  });

  test('gets a lot assignment for a changed lot', async () => {
    await pressButton(/^Modifier\s: Fèves germées$/);
    await fillField('Lot ou origine', 'L-2240');
    await pressButton('Terminé');
    await saveWithConfirmation();

    expect(await device.listRecords('lotAssignment')).toMatchObject([
      { lotOrOrigin: 'L-2240', isRemoval: false },
    ]);
  });

  test('gets a removal for a removed ingredient', async () => {
    await pressButton(/^Modifier\s: Fèves germées$/);
    await pressButton('Retirer cet ingrédient');
    await saveWithConfirmation();

    expect(await device.listRecords('lotAssignment')).toMatchObject([
      { lotOrOrigin: 'L-2231', isRemoval: true },
    ]);
  });

  test('copies the lot of a suggested ingredient', async () => {
    await pressButton('Ajouter un ingrédient');
    await fillField('Ingrédient', 'feve');
    await pressButton('Fèves germées');

    expect(screen.getByLabelText('Lot ou origine')).toHaveDisplayValue(
      'L-2231',
    );
  });

  test('is archived after a confirmation', async () => {
    await pressButton('Archiver ce plat');
    await pressButton('Archiver');

    expect(await waitForSavedDishes()).toMatchObject([{ archived: true }]);
  });

  test('keeps an allergen stored while its form was open', async () => {
    await fillField('Nom du plat', 'Pad thaï maison');
    await act(() =>
      saveDish(device, { ingredients, allergens: ['peanuts', 'fish'] }),
    );

    expect(await saveWithConfirmation()).toMatchObject([
      { name: 'Pad thaï maison', allergens: ['peanuts', 'fish'] },
    ]);
  });

  test('names a value stored meanwhile that the form would replace', async () => {
    await fillField('Nom du plat', 'Pad thaï maison');
    await act(() => saveDish(device, { ingredients, name: 'Nouilles' }));
    await pressButton('Enregistrer');

    expect(
      await screen.findByText('Votre saisie remplacera : Nouilles'),
    ).toBeVisible();
  });
});
