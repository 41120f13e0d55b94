import type { EntityType } from '@frimas/domain/records/entities';
import { formatRecordKey } from '@frimas/domain/sync/references';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import {
  RecordRejectedError,
  type RecordDraft,
} from '../../../src/database/saveRecords';
import { createRestaurant } from '../../../src/store/sessionActions';
import { joinOwnerRestaurant } from '../../../src/testing/testDevice';
import type { SimulationBackend } from './backends';
import { createDraft } from './drafts';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { getEmptyConnection } from './sqlitePool';

/** A save that the app confirmed to its user. */
export interface ConfirmedSave {
  key: string;
  device: SimulatedDevice;
  draft: RecordDraft;
  isDiscarded: boolean;
}

export interface Simulation {
  backend: SimulationBackend;
  /** The first device's user stays an owner. The second starts as an owner, and the third as staff. */
  devices: [SimulatedDevice, SimulatedDevice, SimulatedDevice];
  /** In order of real time. */
  saves: ConfirmedSave[];
  /** The devices whose clock was wrong at some point. */
  skewedDevices: Set<SimulatedDevice>;
}

/** Saves `draft` and adds it to `saves`, unless the app's own rules refuse it. */
export async function saveDraft(
  { saves }: Simulation,
  device: SimulatedDevice,
  draft: RecordDraft,
) {
  try {
    await device.runtime.saveRecords([draft]);
    const key = formatRecordKey({
      entityType: draft.entityType,
      id: draft.record.id,
    });
    saves.push({ key, device, draft, isDiscarded: false });
  } catch (error) {
    if (
      !(error instanceof RecordRejectedError) ||
      error.errorCode === 'invalid_record'
    ) {
      throw error;
    }
  }
}

export function saveRecord(
  simulation: Simulation,
  device: SimulatedDevice,
  entityType: EntityType,
) {
  return saveDraft(
    simulation,
    device,
    createDraft(
      entityType,
      device.getActor(),
      device.clock.getNowMs(),
      simulation.saves.length,
    ),
  );
}

/** Creates a restaurant with an appliance, a task, a dish and three synced devices. */
export async function createSimulation(
  backend: SimulationBackend,
): Promise<Simulation> {
  // Starts a new window of the sign-in rate limits.
  backend.clock.advanceTime(HOUR_MS);
  const devices: Simulation['devices'] = [
    await createSimulatedDevice(backend, await getEmptyConnection(0)),
    await createSimulatedDevice(backend, await getEmptyConnection(1)),
    await createSimulatedDevice(backend, await getEmptyConnection(2)),
  ];
  const simulation: Simulation = {
    backend,
    devices,
    saves: [],
    skewedDevices: new Set(),
  };
  const [ownerDevice, ...joiningDevices] = devices;

  await ownerDevice.signIn(ownerDevice.email);
  await ownerDevice.runtime.store
    .dispatch(
      createRestaurant({
        name: 'Test restaurant',
        permitNumber: '12345678',
        displayName: 'Test owner',
      }),
    )
    .unwrap();
  for (const entityType of ['appliance', 'cleaningTask', 'dish'] as const) {
    await saveRecord(simulation, ownerDevice, entityType);
  }
  await ownerDevice.sync();

  for (const device of joiningDevices) {
    await device.signIn(device.email);
    await joinOwnerRestaurant(device, ownerDevice);
  }
  await backend.setRole(devices[1].getActor(), 'owner');
  for (const device of joiningDevices) {
    await device.sync();
  }
  return simulation;
}
