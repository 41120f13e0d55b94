import type { Locale } from '@frimas/domain/locale';
import { DAY_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import type { FastifyBaseLogger } from 'fastify';
import { getInstant } from '../clock';
import type { Database } from '../database/createDatabase';
import type { ServerDependencies } from '../dependencies';
import type { DispatchContext } from './DispatchContext';
import type { MailContent } from './mailContent';
import type { QueuedMail } from './reminderTables';

const MAIL_LIFETIME_MS = 3 * DAY_MS;
/** After this long, another instance takes a mail whose sender stopped mid-attempt. */
const CLAIM_TIMEOUT_MS = 5 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export interface Owner {
  id: string;
  email: string;
  locale: Locale;
}

function listOwners(
  database: Database,
  restaurantId: string,
): Promise<Owner[]> {
  return database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'email', 'locale'])
    .where('restaurantId', '=', restaurantId)
    .where('role', '=', 'owner')
    .execute();
}

/** Queues a mail for each owner for whom `createContent` returns one. */
export async function queueOwnerMails(
  { transaction, state: { restaurantId }, nowMs }: DispatchContext,
  createContent: (owner: Owner) => MailContent | null,
): Promise<void> {
  for (const owner of await listOwners(transaction, restaurantId)) {
    const content = createContent(owner);
    if (content) {
      await transaction
        .insertInto('queuedMails')
        .values({
          ...content,
          restaurantId,
          userId: owner.id,
          nextAttemptAt: new Date(nowMs).toISOString(),
          expiresAt: new Date(nowMs + MAIL_LIFETIME_MS).toISOString(),
        })
        .execute();
    }
  }
}

function claimNextMail({
  database,
  clock,
}: ServerDependencies): Promise<QueuedMail | undefined> {
  const nextMailId = database
    .selectFrom('queuedMails')
    .select('id')
    .where('nextAttemptAt', '<=', getInstant(clock))
    .orderBy('nextAttemptAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('queuedMails')
    .set({ nextAttemptAt: getInstant(clock, CLAIM_TIMEOUT_MS) })
    .where('id', '=', nextMailId)
    .returningAll()
    .executeTakeFirst();
}

/** Discards the mail if its recipient is no longer an owner. */
async function sendMail(
  { database, mailer }: ServerDependencies,
  { id, restaurantId, userId, subject, text }: QueuedMail,
): Promise<void> {
  const owners = await listOwners(database, restaurantId);
  const recipient = owners.find(owner => owner.id === userId);
  if (recipient) {
    await mailer.sendMail({ to: recipient.email, subject, text });
  }
  await database.deleteFrom('queuedMails').where('id', '=', id).execute();
}

async function scheduleRetry(
  { database, clock }: ServerDependencies,
  { id, attemptCount }: QueuedMail,
): Promise<void> {
  const delayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** attemptCount,
    MAX_RETRY_DELAY_MS,
  );
  await database
    .updateTable('queuedMails')
    .set({
      attemptCount: attemptCount + 1,
      nextAttemptAt: getInstant(clock, delayMs),
    })
    .where('id', '=', id)
    .execute();
}

/** Sends the mails whose attempt is due, until there is none or `signal` aborts. */
export async function sendQueuedMails(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const mail = await claimNextMail(dependencies);
    if (!mail) {
      return;
    }
    try {
      await sendMail(dependencies, mail);
    } catch (error) {
      log.warn({ err: error }, 'sending a queued mail failed');
      await scheduleRetry(dependencies, mail);
    }
  }
}
