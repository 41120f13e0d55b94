import type { Reminder } from '@frimas/domain/api/events';
import type { PushMessage } from '../../notification/PushGateway';
import type { Unsubscribe } from '../DeviceServices';

type PushListener = (message: PushMessage) => void;

interface PushMessageEmitter {
  /** Also passes `listener` the last tap that arrived while there was no listener. */
  subscribe(listener: PushListener): Unsubscribe;
  emitReceived(reminders: Reminder[]): void;
  /** Emits once for each `instanceId`: a cold start reports its tap both as an event and as the initial notification. */
  emitOpened(instanceId: string, reminders: Reminder[]): void;
}

export function createPushMessageEmitter(): PushMessageEmitter {
  const listeners = new Set<PushListener>();
  const openedInstanceIds = new Set<string>();
  let pendingTap: PushMessage | null = null;

  function emitMessage(message: PushMessage): void {
    [...listeners].forEach(listener => listener(message));
  }

  function flushPendingTap(): void {
    if (pendingTap && listeners.size > 0) {
      const tap = pendingTap;
      pendingTap = null;
      emitMessage(tap);
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      flushPendingTap();
      return () => listeners.delete(listener);
    },
    emitReceived: reminders => emitMessage({ type: 'received', reminders }),
    emitOpened(instanceId, reminders) {
      if (!openedInstanceIds.has(instanceId)) {
        openedInstanceIds.add(instanceId);
        pendingTap = { type: 'opened', reminders };
        flushPendingTap();
      }
    },
  };
}
