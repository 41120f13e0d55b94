import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../DeviceServices';

const FEEDBACK_TYPES = {
  keyPress: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
