import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';
import type { ReminderNotification } from '../../notification/PushGateway';

export const CHANNEL_ID = 'reminders';

/** On Android the library parses a title or body as HTML, and both contain names that users typed. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

export function createPayload(content: ReminderNotification): Notification {
  const body = escapeText(content.body);
  return {
    id: content.id,
    title: escapeText(content.title),
    body,
    // A later notification can reuse `id`, so `instanceId` identifies this one.
    data: { instanceId: createUuid(), content: JSON.stringify(content) },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      importance: AndroidImportance.HIGH,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      onlyAlertOnce: content.isSilent === true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: content.isSilent
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, sound: false },
        }
      : { sound: 'default' },
  };
}

/** Returns what `createPayload` was given, or `null` for a notification that it did not create, such as Android's group summary. */
export function parsePayload<Content extends ReminderNotification>(
  payload: Notification,
): Content | null {
  const content = payload.data?.content;
  return typeof content === 'string' ? JSON.parse(content) : null;
}
