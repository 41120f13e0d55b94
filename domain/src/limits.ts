/** Input limits shared by the app's forms and the server. */

export const MAX_NAME_LENGTH = 100;
export const MAX_PERMIT_NUMBER_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NOTE_LENGTH = 2000;

export const MIN_TEMPERATURE_C = -40;
export const MAX_TEMPERATURE_C = 300;
export const MAX_READING_INTERVAL_HOURS = 24;
export const MAX_MAINTENANCE_INTERVAL_DAYS = 3650;

export const MAX_CLOSED_DATE_COUNT = 3000;
export const MAX_PREVIOUS_OPENING_HOURS_COUNT = 500;
export const MAX_PREVIOUS_SCHEDULE_COUNT = 500;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_DELIVERY_LINE_COUNT = 100;

export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;
export const PULL_PAGE_SIZE = 2000;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;
/** The server scales a larger photo down to this width and height. */
export const MAX_STORED_PHOTO_SIDE_PX = 2560;

/** Ten years, with their leap days. */
export const MAX_EXPORT_DAY_COUNT = 3660;
