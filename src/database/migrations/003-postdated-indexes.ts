/** Only a record dated after its receipt has an effective time that differs from its own, so only those need a second index. */
export const POSTDATED_INDEXES = [
  'DROP INDEX readingByEffectiveTime',
  `CREATE INDEX postdatedReadingByAppliance ON reading (applianceId, receivedAt, takenAt)
    WHERE takenAt > receivedAt`,
  'DROP INDEX taskCompletionByEffectiveTime',
  `CREATE INDEX postdatedTaskCompletionByTask ON taskCompletion (taskId, receivedAt, doneAt)
    WHERE doneAt > receivedAt`,
];
