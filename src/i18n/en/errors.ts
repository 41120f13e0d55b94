import type { errorsFr } from '../fr/errors';

export const errorsEn: typeof errorsFr = {
  slow: 'The server is slow to answer. Try again.',
  unreachable: 'Can’t reach the server. Check your Internet connection.',
  device: 'That failed on this phone. Check its storage space, then try again.',
  refused: {
    invalid_request: 'The request was refused. Check what you entered.',
    code_invalid: 'That code isn’t right. Check the latest e-mail.',
    code_expired: 'That code is no longer valid. Ask for a new one.',
    unauthenticated: 'Sign in again to continue.',
    session_expired: 'Your session has expired. Sign in again.',
    forbidden: 'Only an owner can do this.',
    restaurant_required: 'Create a restaurant or join a team first.',
    membership_revoked: 'You’re no longer part of this restaurant.',
    not_found: 'This item can’t be found.',
    invite_code_invalid:
      'That invite code isn’t valid. Ask the owner for the current one.',
    already_member: 'This account is already part of a restaurant.',
    cursor_unknown: 'The logbook needs to sync again. Try again.',
    last_owner: 'Make someone else an owner first.',
    payload_too_large: 'This is too large to send.',
    unsupported_media_type: 'This type of file isn’t accepted.',
    image_invalid: 'This photo can’t be opened. Take it again.',
    rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
    export_busy: 'Other exports are running. Try again in a moment.',
    internal_error: 'The server had a problem. Try again.',
    mail_unavailable: 'The e-mail couldn’t be sent. Try again in a moment.',
    service_unavailable: 'The server is unavailable. Try again in a moment.',
  },
  rejected: {
    invalid_record: 'One of the values entered isn’t accepted.',
    forbidden: 'Your role doesn’t allow this change.',
    parent_not_found:
      'The appliance, task, dish or person it refers to can’t be found.',
    record_immutable:
      'This record is already in the logbook and can’t be changed.',
    corrective_action_required:
      'An out-of-range reading needs a corrective action.',
    invalid_correction: 'This correction doesn’t match the original record.',
    amendment_reason_required: 'This correction needs a reason.',
  },
  startupFailed: {
    title: 'Frimas couldn’t start',
    message:
      'Check the storage space, then try again. Don’t uninstall the app: unsynced records would be lost.',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'Everything you saved is still here.',
  },
};
