import { APPLIANCE_ID, CREATED_AT } from '@frimas/domain/testing/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { openMenuTab } from '../testing/menuActions';
import { pressButton } from '../testing/pressButton';
import { createOwnerDevice, type TestDevice } from '../testing/testDevice';
import { saveAppliance } from '../testing/testRecords';

const DISCARD_TITLE = 'Quitter sans enregistrer?';

let device: TestDevice;
let user: Awaited<ReturnType<typeof openMenuTab>>;

async function tapReadingNotification() {
  await act(async () =>
    device.services.pushGateway.emitMessage({
      type: 'opened',
      reminders: [
        { kind: 'reading', targetId: APPLIANCE_ID, dueAt: CREATED_AT },
      ],
    }),
  );
  await screen.findByLabelText('Virgule');
}

beforeEach(async () => {
  device = await createOwnerDevice();
  await saveAppliance(device);
  user = await openMenuTab(device);
  await pressButton('Ajouter un plat');
  await pressButton('Ajouter un ingrédient');
  await user.paste(screen.getByLabelText('Ingrédient'), 'Tahini');
});

describe('a dialog inside a sheet', () => {
  beforeEach(async () => {
    await pressButton('Fermer');
    await screen.findByText(DISCARD_TITLE);
  });

  test('shares the native modal', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      DISCARD_TITLE,
    );
  });

  test('hides the sheet from screen readers', () => {
    expect(screen.queryByLabelText('Ingrédient')).toBeNull();
  });

  test.each(['requestClose', 'accessibilityEscape'])(
    'closes alone on %s',
    eventName => {
      fireEvent(screen.getByText(DISCARD_TITLE), eventName);

      expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
      expect(screen.getByLabelText('Ingrédient')).toHaveDisplayValue('Tahini');
    },
  );
});

describe('a sheet under a screen that a notification opens', () => {
  test('is hidden', async () => {
    await tapReadingNotification();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('returns with its input', async () => {
    await tapReadingNotification();

    await pressButton('Retour');

    expect(await screen.findByLabelText('Ingrédient')).toHaveDisplayValue(
      'Tahini',
    );
  });

  test('stays mounted while its date picker is open', async () => {
    await pressButton(/^Date de réception/);

    await tapReadingNotification();

    expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();
  });
});
