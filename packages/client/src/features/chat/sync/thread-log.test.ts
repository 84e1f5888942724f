import { expect, test } from 'vitest';
import { applyChanges, applyFrames, mergeMessages } from './thread-log.ts';

function buildMessage(seq, changedSeq = seq) {
  return { id: `m${seq}`, seq, changedSeq };
}

function buildLog(messages, fields = {}) {
  return {
    messages,
    hasOlder: false,
    syncCursor: messages.at(-1).changedSeq,
    readSeq: 0,
    ...fields,
  };
}

function buildSnapshot(items, syncCursor) {
  return { items, syncCursor, blocksHash: '', snapshot: { hasOlder: false } };
}

test('an older state of a message does not replace a newer one', () => {
  const log = buildLog([buildMessage(1, 2)]);

  expect(mergeMessages(log, [buildMessage(1)])).toBe(log);
});

test('a change to a message before the loaded history is ignored', () => {
  const log = buildLog([buildMessage(60)], { hasOlder: true });

  expect(applyFrames(log, [buildMessage(3, 61)]).log).toEqual({ ...log, syncCursor: 61 });
});

test('frames are applied up to the first gap', () => {
  const frames = [1, 2, 4, 5].map((seq) => buildMessage(seq));

  expect(applyFrames(buildLog([buildMessage(1)]), frames)).toEqual({
    log: buildLog([buildMessage(1), buildMessage(2)]),
    hasGap: true,
  });
});

test('a snapshot keeps a message that was confirmed while it was in flight', () => {
  const log = buildLog([buildMessage(3)], { syncCursor: undefined });

  const { messages } = applyChanges(log, buildSnapshot([buildMessage(2), buildMessage(1)], 2));

  expect(messages.map((message) => message.seq)).toEqual([1, 2, 3]);
});

test('a snapshot from a restored database replaces everything', () => {
  const log = buildLog([buildMessage(1), buildMessage(2)], { readSeq: 2 });

  expect(applyChanges(log, buildSnapshot([buildMessage(1)], 1))).toMatchObject({
    messages: [{ seq: 1 }],
    syncCursor: 1,
    readSeq: 0,
  });
});

test('a late message and a changed one take their positions among the others', () => {
  const log = buildLog([1, 3, 4, 5].map((seq) => buildMessage(seq)));

  const { messages } = mergeMessages(log, [buildMessage(4, 6), buildMessage(2)]);

  expect(messages.map((message) => message.changedSeq)).toEqual([1, 2, 3, 6, 5]);
});
