import path from 'node:path';
import { readFiles, RECORD_FIXTURES } from './fixtures';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const definitions = readFiles(SOURCE_DIRECTORY, 'utf8').flatMap(
  ([fileName, source]) =>
    [...source.matchAll(/const (\w+): RecordDefinition</g)].map(
      ([, exportName]) =>
        jest.requireActual(path.join(SOURCE_DIRECTORY, fileName))[exportName],
    ),
);

const getRecordName = (key: string) => key.split('/')[0];

test.each(definitions)(
  'version $version of the record $name has a fixture',
  ({ name, version }) => {
    const versions = Object.entries(RECORD_FIXTURES)
      .filter(([key]) => getRecordName(key) === name)
      .map(([, text]) => JSON.parse(text).version);
    expect(versions).toContain(version);
  },
);

test('every fixture belongs to exactly one RecordDefinition', () => {
  const fixtureNames = new Set(Object.keys(RECORD_FIXTURES).map(getRecordName));
  expect(definitions.map(({ name }) => name).sort()).toEqual(
    [...fixtureNames].sort(),
  );
});
