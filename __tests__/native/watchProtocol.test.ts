import { z } from 'zod';
import { readProjectFile } from '../../scripts/project';
import {
  phoneMessageSchema,
  WATCH_COMMAND_TIMEOUT_MS,
  WATCH_LISTEN_INTERVAL_MS,
  WATCH_STALE_AFTER_MS,
  WATCH_UNREACHABLE_AFTER_MS,
  watchActionSchema,
  watchAlertSchema,
  watchDeviceSchema,
  watchMessageSchema,
  watchResultSchema,
  watchRuleSchema,
  watchSnapshotSchema,
} from '../../src/types/watch';

const source = readProjectFile('ios/TautlineWatch/WatchProtocol.swift');

const getSwiftBody = typeName =>
  source.match(
    new RegExp(`^(?:struct|enum) ${typeName}\\b[^{]*\\{([^}]*)\\}`, 'm'),
  )[1];

/** Maps each field to its type or, for a constant, to its quoted value. */
const parseSwiftFields = typeName =>
  Object.fromEntries(
    [...getSwiftBody(typeName).matchAll(/(?:let|var) (\w+)(?::| =) (.+)/g)].map(
      ([, name, type]) => [name, type],
    ),
  );

const parseSwiftCases = typeName =>
  getSwiftBody(typeName)
    .match(/case (.+)/)[1]
    .split(', ');

const capitalize = text => text[0].toUpperCase() + text.slice(1);

const outgoingSchemas = [
  ...watchActionSchema.options.map(schema => [
    `${capitalize(schema.shape.name.value)}Action`,
    schema,
  ]),
  ...watchMessageSchema.options.map(schema => [
    `${capitalize(schema.shape.type.value)}Message`,
    schema,
  ]),
];

const schemas = [
  ['WatchRule', watchRuleSchema],
  ['WatchDevice', watchDeviceSchema],
  ['WatchAlert', watchAlertSchema],
  ['WatchSnapshot', watchSnapshotSchema],
  ['WatchResult', watchResultSchema],
  ...outgoingSchemas,
];

/** Returns null for a field whose Swift type is an enum, a constant or another struct. */
function getPrimitiveSwiftType(field) {
  if (field instanceof z.ZodNullable) {
    return `${getPrimitiveSwiftType(field.unwrap())}?`;
  }
  if (field instanceof z.ZodNumber) {
    return field.isInt ? 'Int' : 'Double';
  }
  return { string: 'String', boolean: 'Bool' }[field.type] ?? null;
}

test.each(schemas)(
  'gives %s the field names of its schema',
  (typeName, schema) => {
    expect(Object.keys(parseSwiftFields(typeName)).sort()).toEqual(
      Object.keys(schema.shape).sort(),
    );
  },
);

test.each(schemas)(
  'gives %s the primitive types of its schema',
  (typeName, schema) => {
    const expectedTypes = Object.entries(schema.shape)
      .map(([name, field]) => [name, getPrimitiveSwiftType(field)])
      .filter(([, type]) => type !== null);

    expect(parseSwiftFields(typeName)).toMatchObject(
      Object.fromEntries(expectedTypes),
    );
  },
);

test.each(outgoingSchemas)(
  'gives %s the discriminator of its schema',
  (typeName, schema) => {
    const discriminator = 'type' in schema.shape ? 'type' : 'name';

    expect(parseSwiftFields(typeName)[discriminator]).toBe(
      `"${schema.shape[discriminator].value}"`,
    );
  },
);

test.each([
  ['RuleDirection', watchRuleSchema.shape.direction.options],
  ['RuleState', watchRuleSchema.shape.state.options],
  ['DeviceStatus', watchDeviceSchema.shape.status.options],
  [
    'PhoneMessageType',
    phoneMessageSchema.options.map(schema => schema.shape.type.value),
  ],
])('gives %s the cases of its schema', (typeName, expectedCases) => {
  expect(parseSwiftCases(typeName)).toEqual(expectedCases);
});

test('uses the intervals and timeouts of the protocol', () => {
  expect(parseSwiftFields('WatchTiming')).toEqual({
    listenIntervalMs: String(WATCH_LISTEN_INTERVAL_MS),
    staleAfterMs: String(WATCH_STALE_AFTER_MS),
    unreachableAfterMs: String(WATCH_UNREACHABLE_AFTER_MS),
    commandTimeoutMs: String(WATCH_COMMAND_TIMEOUT_MS),
  });
});
