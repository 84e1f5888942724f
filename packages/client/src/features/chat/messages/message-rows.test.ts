import { expect, test } from 'vitest';
import { applyUnsentChanges, groupMessages } from './message-rows.ts';

function buildMessage(senderId, localTime) {
  return { id: localTime, kind: 'user', senderId, sentAt: new Date(localTime).toISOString() };
}

test.each([
  ['one sender within five minutes', buildMessage('ada', '2027-03-01T23:54'), false],
  ['one sender after five minutes', buildMessage('ada', '2027-03-01T23:55'), true],
  ['another sender', buildMessage('ben', '2027-03-01T23:51'), true],
])('grouping of a message from %s', (_description, message, startsGroup) => {
  const rows = groupMessages([buildMessage('ada', '2027-03-01T23:50'), message]);

  expect(rows).toMatchObject([{ endsGroup: startsGroup }, { startsGroup, startsDay: false }]);
});

test('local midnight starts a day and a group', () => {
  const rows = groupMessages([
    buildMessage('ada', '2027-03-01T23:59'),
    buildMessage('ada', '2027-03-02T00:00'),
  ]);

  expect(rows[1]).toMatchObject({ startsDay: true, startsGroup: true });
});

test('a new message leaves the rows before its neighbour identical', () => {
  const messages = ['12:00', '12:01'].map((time) => buildMessage('ada', `2027-03-01T${time}`));
  const [firstRow] = groupMessages(messages);

  expect(groupMessages([...messages, buildMessage('ada', '2027-03-01T12:02')])[0]).toBe(firstRow);
});

test('a new message continues the group of a row that was already built', () => {
  const message = buildMessage('ada', '2027-03-01T12:00');
  groupMessages([message]);

  const rows = groupMessages([message, buildMessage('ada', '2027-03-01T12:01')]);

  expect(rows).toMatchObject([{ endsGroup: false }, { endsGroup: true }]);
});

test('a message that is stored while its entry is still in the outbox shows once, as sent', () => {
  const message = buildMessage('ada', '2027-03-01T12:00');
  const sendEntries = [{ payload: { messageId: message.id } }];

  expect(applyUnsentChanges([message], { sendEntries, deleteEntries: [] })).toEqual([message]);
});
