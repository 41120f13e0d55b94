import type { Reminder } from '@frimas/domain/api/events';
import type { PushMessage } from '../../notification/PushGateway';
import { createPushMessageEmitter } from './pushMessageEmitter';

const reminders: Reminder[] = [
  { kind: 'reading', targetId: 'walk-in', dueAt: '2027-03-01T14:00:00.000Z' },
];

function collectMessages(emitter: ReturnType<typeof createPushMessageEmitter>) {
  const messages: PushMessage[] = [];
  emitter.subscribe(message => messages.push(message));
  return messages;
}

test('a tap before any subscription reaches the first listener', () => {
  const emitter = createPushMessageEmitter();

  emitter.emitOpened('first', reminders);

  expect(collectMessages(emitter)).toEqual([{ type: 'opened', reminders }]);
});

test('a delivered tap does not reach a later listener', () => {
  const emitter = createPushMessageEmitter();
  emitter.emitOpened('first', reminders);
  collectMessages(emitter);

  expect(collectMessages(emitter)).toEqual([]);
});

test('a tap after the last unsubscription reaches the next listener', () => {
  const emitter = createPushMessageEmitter();
  const unsubscribe = emitter.subscribe(() => {});
  unsubscribe();

  emitter.emitOpened('first', reminders);

  expect(collectMessages(emitter)).toHaveLength(1);
});

test('a tap reported twice is emitted once', () => {
  const emitter = createPushMessageEmitter();
  const messages = collectMessages(emitter);

  emitter.emitOpened('first', reminders);
  emitter.emitOpened('first', reminders);

  expect(messages).toHaveLength(1);
});

test('taps on two notifications with the same reminders are both emitted', () => {
  const emitter = createPushMessageEmitter();
  const messages = collectMessages(emitter);

  emitter.emitOpened('first', reminders);
  emitter.emitOpened('second', reminders);

  expect(messages).toHaveLength(2);
});

test('reminders from the server are emitted as received', () => {
  const emitter = createPushMessageEmitter();
  const messages = collectMessages(emitter);

  emitter.emitReceived(reminders);

  expect(messages).toEqual([{ type: 'received', reminders }]);
});
