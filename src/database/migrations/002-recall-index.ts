const DATED_KEYS = `(
  SELECT date, productKey AS key FROM lotKey
  UNION SELECT date, supplierKey FROM lotKey
  UNION SELECT date, lotOrOriginKey FROM lotKey)`;

/** Orders `lotKey` by date, and adds the summaries that let a recall search skip most of the history. */
export const RECALL_INDEX = [
  'ALTER TABLE lotKey RENAME TO undatedLotKey',
  `CREATE TABLE lotKey (
    entityType TEXT NOT NULL,
    date TEXT NOT NULL,
    recordId TEXT NOT NULL,
    lineIndex INTEGER NOT NULL,
    productKey TEXT NOT NULL,
    supplierKey TEXT NOT NULL,
    lotOrOriginKey TEXT NOT NULL,
    hasLotNumber INTEGER NOT NULL,
    PRIMARY KEY (entityType, date, recordId, lineIndex)) WITHOUT ROWID`,
  `INSERT INTO lotKey
    SELECT entityType, date, recordId, lineIndex, productKey, supplierKey, lotOrOriginKey, hasLotNumber
    FROM (
      SELECT 'delivery' AS entityType, id AS recordId, date FROM delivery
      UNION ALL SELECT 'lotAssignment', id, substr(assignedAt, 1, 10) FROM lotAssignment)
    JOIN undatedLotKey USING (entityType, recordId)`,
  'DROP TABLE undatedLotKey',
  'CREATE INDEX lotKeyWithoutLotNumber ON lotKey (entityType, hasLotNumber, date, supplierKey) WHERE hasLotNumber = 0',
  // The keys of a pending assignment are dated by `createdAt`. An earlier `receivedAt` gives them another date.
  `CREATE TRIGGER deletePostdatedLotKey AFTER INSERT ON lotAssignment WHEN new.createdAt > new.receivedAt BEGIN
    DELETE FROM lotKey WHERE entityType = 'lotAssignment' AND date = substr(new.createdAt, 1, 10) AND recordId = new.id;
  END`,

  'CREATE TABLE distinctLotKey (key TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  `INSERT INTO distinctLotKey SELECT DISTINCT key FROM ${DATED_KEYS}`,

  'CREATE TABLE dailyLotKeys (date TEXT PRIMARY KEY NOT NULL, keys TEXT NOT NULL)',
  `INSERT INTO dailyLotKeys
    SELECT date, ' ' || group_concat(key, ' ') || ' ' FROM ${DATED_KEYS} GROUP BY date`,

  `CREATE TABLE assignedProduct (
    ingredientName TEXT NOT NULL,
    dishId TEXT NOT NULL,
    ingredientId TEXT NOT NULL,
    PRIMARY KEY (ingredientName, dishId, ingredientId)) WITHOUT ROWID`,
  'INSERT INTO assignedProduct SELECT DISTINCT ingredientName, dishId, ingredientId FROM lotAssignment',
  `CREATE TRIGGER insertAssignedProduct AFTER INSERT ON lotAssignment BEGIN
    INSERT INTO assignedProduct VALUES (new.ingredientName, new.dishId, new.ingredientId) ON CONFLICT DO NOTHING;
  END`,

  'DROP INDEX deliveryBySupplier',
  'CREATE INDEX deliveryBySupplier ON delivery (supplier, mediaId IS NOT NULL, date)',
];
