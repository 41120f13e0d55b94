import { buildCorrection } from '@frimas/domain/corrections/buildCorrection';
import {
  CORRECTABLE_TYPES,
  hasEntityType,
  type Change,
  type CorrectableType,
} from '@frimas/domain/records/entities';
import { formatRecordKey } from '@frimas/domain/sync/references';
import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '../../../src/api/RequestError';
import {
  countOutboxEntries,
  discardFailedRecord,
  MAX_REJECTION_COUNT,
  resetRejections,
} from '../../../src/database/outbox';
import { findRecord } from '../../../src/database/records';
import type { SimulationBackend } from './backends';
import { getCorrectedFields } from './drafts';
import { checkInvariants, listFailedKeys } from './invariants';
import type { SimulatedDevice } from './simulatedDevice';
import {
  createSimulation,
  saveDraft,
  saveRecord,
  type Simulation,
} from './simulation';
import type { Step } from './steps';

type CorrectionAction = Extract<Step['action'], { type: 'correctRecord' }>;

/** Corrects a record that any device saved, if `device` has it. */
async function correctRecord(
  simulation: Simulation,
  device: SimulatedDevice,
  { targetIndex, isVoid, amendmentReason }: CorrectionAction,
) {
  const drafts = simulation.saves
    .map(({ draft }) => draft)
    .filter(draft => hasEntityType(draft, CORRECTABLE_TYPES));
  const target = drafts[targetIndex % drafts.length];
  const record =
    target &&
    (await findRecord(
      device.runtime.database,
      target.entityType,
      target.record.id,
    ));
  if (!record) {
    return;
  }
  const correction = buildCorrection(
    { entityType: target.entityType, record } as Change<CorrectableType>,
    {
      ...getCorrectedFields(target.entityType, simulation.saves.length),
      isVoid,
    },
    {
      id: randomUUID(),
      authorId: device.getActor().userId,
      createdAt: new Date(device.clock.getNowMs()).toISOString(),
      amendmentReason,
    },
  );
  await saveDraft(simulation, device, correction);
}

/** Syncs on a healthy network, signing in again if the session has expired. Any other failure is a bug. */
async function syncDevice(device: SimulatedDevice) {
  await device.releaseResponse();
  try {
    await device.sync();
  } catch (error) {
    if (!hasErrorCode(error, 'session_expired')) {
      throw error;
    }
    await device.signIn(device.email);
    await device.sync();
  }
}

/** Syncs until every queued record is either synced or failed. */
async function drainQueue(device: SimulatedDevice) {
  await device.releaseResponse();
  for (let syncCount = 0; syncCount < MAX_REJECTION_COUNT; syncCount += 1) {
    const { pendingCount } = await countOutboxEntries(device.runtime.database);
    if (pendingCount === 0) {
      return;
    }
    await syncDevice(device);
  }
}

async function resolveFailedRecords(
  { saves }: Simulation,
  device: SimulatedDevice,
  choice: 'retry' | 'discard',
) {
  await drainQueue(device);
  for (const key of await listFailedKeys(device)) {
    if (choice === 'retry') {
      await resetRejections(device.runtime.database, key);
    } else {
      await discardFailedRecord(device.runtime.database, key);
      const discardedSave = saves.findLast(
        save => save.device === device && save.key === formatRecordKey(key),
      );
      discardedSave!.isDiscarded = true;
    }
  }
}

async function runStep(
  simulation: Simulation,
  { elapsedMs, deviceIndex, action }: Step,
) {
  const { backend, devices, skewedDevices } = simulation;
  const device = devices[deviceIndex];
  backend.clock.advanceTime(elapsedMs);
  switch (action.type) {
    case 'saveRecord':
      return saveRecord(simulation, device, action.entityType);
    case 'correctRecord':
      return correctRecord(simulation, device, action);
    case 'sync':
      return syncDevice(device);
    case 'syncWithFaults':
      return device.trySync(action.faults);
    case 'syncWithLateResponse':
      return device.suspendSync(action.url);
    case 'saveDuringPush':
      await saveRecord(simulation, device, action.entityType);
      await device.suspendSync('/sync/push');
      return saveRecord(simulation, device, action.entityType);
    case 'killDuringSync':
      return device.killDuring(device.trySync, action.statementCount);
    case 'killDuringSave':
      return device.killDuring(
        () => saveRecord(simulation, device, action.entityType),
        action.statementCount,
      );
    case 'restartApp':
      return device.restartApp();
    case 'setRole':
      // A restaurant needs an owner, so the first device's turn goes to the second.
      return backend.setRole(devices[deviceIndex || 1].getActor(), action.role);
    case 'setClockSkew':
      skewedDevices.add(device);
      return device.setClockSkew(action.skewMs);
    case 'expireSessions':
      return backend.expireSessions();
    case 'resolveFailedRecords':
      return resolveFailedRecords(simulation, device, action.choice);
  }
}

/** Runs `steps` in a new restaurant, syncs every device on a healthy network, and checks the invariants. */
export async function runSimulation(backend: SimulationBackend, steps: Step[]) {
  const simulation = await createSimulation(backend);
  for (const step of steps) {
    await runStep(simulation, step);
  }
  for (const device of simulation.devices) {
    backend.clock.advanceTime(1000);
    await drainQueue(device);
  }
  for (const device of simulation.devices) {
    await syncDevice(device);
  }
  await checkInvariants(simulation);
}
