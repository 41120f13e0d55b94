const EDIT_WINDOW_MS = 15 * 60 * 1000;

export function isWithinEditWindow(
  originalInstant: string,
  correctionInstant: string,
): boolean {
  return (
    Date.parse(correctionInstant) - Date.parse(originalInstant) < EDIT_WINDOW_MS
  );
}
