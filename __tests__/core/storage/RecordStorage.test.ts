import { z } from 'zod';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { RecordStorage } from '../../../src/core/storage/RecordStorage';

const COUNTER = {
  name: 'counter',
  version: 1,
  schema: z.object({ count: z.int() }),
};

function createRecords(values = {}) {
  const storage = new FakeStorage();
  Object.entries(values).forEach(([key, text]) =>
    storage.setString(key, String(text)),
  );
  const records = new RecordStorage(storage);
  return {
    storage,
    records,
    getProblems: () => records.store.getState().problems,
  };
}

const throwStorageError = () => {
  throw new Error('storage failure');
};

test('a record is stored with its format version', () => {
  const { storage, records } = createRecords();
  records.write(COUNTER, { count: 3 });
  expect(JSON.parse(storage.getString('counter'))).toEqual({
    version: 1,
    data: { count: 3 },
  });
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an invalid field', '{"version":1,"data":{"count":"3"}}'],
  ['an unknown version', '{"version":2,"data":{"count":3}}'],
])('a record with %s is kept aside and reported', (_description, text) => {
  const { storage, records, getProblems } = createRecords({ counter: text });
  expect(records.read(COUNTER)).toBeNull();
  expect(storage.getString('quarantine/0/counter')).toBe(text);
  expect(getProblems()).toEqual([{ key: 'counter', kind: 'damaged' }]);
});

test('a second damaged record does not replace the first', () => {
  const { storage, records } = createRecords({
    'quarantine/0/counter': 'first',
    counter: 'second',
  });
  records.read(COUNTER);
  expect([...storage.values.values()]).toEqual(['first', 'second']);
});

test('one damaged member does not hide the rest of a collection', () => {
  const { records } = createRecords({ 'counter/a': 'damaged' });
  records.write(COUNTER, { count: 2 }, 'b');
  expect(records.readAll(COUNTER)).toEqual([{ count: 2 }]);
});

test('a record that could not be read is never overwritten', () => {
  const { storage, records } = createRecords({ counter: 'original' });
  jest.spyOn(storage, 'getString').mockImplementationOnce(throwStorageError);
  records.read(COUNTER);
  expect(records.write(COUNTER, { count: 0 })).toBe(false);
  expect(storage.getString('counter')).toBe('original');
});

test('a collection that could not be listed is never overwritten', () => {
  const { storage, records } = createRecords({ 'counter/a': 'original' });
  jest.spyOn(storage, 'listKeys').mockImplementationOnce(throwStorageError);
  records.readAll(COUNTER);
  expect(records.write(COUNTER, { count: 0 }, 'a')).toBe(false);
  expect(storage.getString('counter/a')).toBe('original');
});

test('a failed write is reported once', () => {
  const { storage, records, getProblems } = createRecords();
  jest.spyOn(storage, 'setString').mockImplementation(throwStorageError);
  records.write(COUNTER, { count: 1 });
  records.write(COUNTER, { count: 2 });
  expect(getProblems()).toEqual([{ key: 'counter', kind: 'unsaved' }]);
});
