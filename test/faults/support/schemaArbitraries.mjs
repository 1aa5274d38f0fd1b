// Generates values for the schemas of the OpenAPI document: mostly valid, so that requests reach
// the handlers, with boundary and invalid values at any depth.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { SERVER_DIRECTORY } from '../../../dev/support/paths.mjs';

export const OPENAPI = JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json')));

const BOUNDARY_VALUES = {
  text: [
    ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '\r\nBcc: a@example.com', "'; --", '%', '\\'],
    ...['=1+1', '<a>&', '{ $name }', '../..', 'ß'.repeat(120), '😀'.repeat(60), 'x'.repeat(5001)],
  ],
  integer: [-1, 0, 1, 65_535, 65_536, 2 ** 31 - 1, -(2 ** 31), 2 ** 31, 2 ** 53, 1e19],
  number: [0, -90, 90, -180, 180, 1e-320, 1e308, -1e308],
  uuid: ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  date: ['0000-01-01', '0001-01-01', '9999-12-31', '-9999-01-01', '+262142-12-31', '2026-02-30'],
  'date-time': [
    ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z'],
    ...['9999-12-31T23:59:59.9999999Z', '9999-12-31T23:59:60Z', '2016-12-31T23:59:60.5Z'],
    ...['-9999-01-01T00:00:00Z', '+262142-12-31T23:59:59Z'],
  ],
};

const timeArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const TYPICAL_VALUES = {
  text: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
  integer: fc.integer({ min: 1, max: 100 }),
  number: fc.double({ min: 0, max: 1, noNaN: true }),
  uuid: fc.uuid(),
  date: timeArbitrary.map((time) => time.slice(0, 10)),
  'date-time': timeArbitrary,
};

const invalidArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, ...Object.values(BOUNDARY_VALUES).flat()),
);

/** Draws from `rare` once in `period` times. */
const mixArbitraries = (usual, rare, period) =>
  fc.oneof({ arbitrary: usual, weight: period - 1 }, { arbitrary: rare, weight: 1 });

function createScalarArbitrary(kind, knownValues) {
  const typical = knownValues
    ? mixArbitraries(fc.constantFrom(...knownValues), TYPICAL_VALUES[kind], 10)
    : TYPICAL_VALUES[kind];
  return mixArbitraries(typical, fc.constantFrom(...BOUNDARY_VALUES[kind]), knownValues ? 12 : 6);
}

function createConformingArbitrary(schema, name, knownValues) {
  const createChild = (child, childName = name) =>
    createConformingArbitrary(child, childName, knownValues);
  if (schema.$ref) return createChild(OPENAPI.components.schemas[path.basename(schema.$ref)]);
  if (schema.oneOf) return fc.oneof(...schema.oneOf.map((variant) => createChild(variant)));
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => createChild({ ...schema, type })));
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'array': {
      const item = createSchemaArbitrary(schema.items ?? schema.prefixItems[0], name, knownValues);
      const items = fc.array(item, { minLength: schema.minItems, maxLength: 3 });
      const knownArray = knownValues[`${name}[]`];
      return knownArray ? mixArbitraries(fc.constant(knownArray), items, 3) : items;
    }
    case 'object': {
      const entries = Object.entries(schema.properties).map(([key, property]) => [
        key,
        createSchemaArbitrary(property, key, knownValues),
      ]);
      return fc.record(Object.fromEntries(entries));
    }
    case 'string':
      return createScalarArbitrary(schema.format ?? 'text', knownValues[name]);
    default:
      return createScalarArbitrary(schema.type, knownValues[name]);
  }
}

/**
 * @param {object} schema
 * @param {string} name The name of the property or parameter.
 * @param {Record<string, unknown[]>} knownValues Real ids and other accepted values, by name. The
 *   key `name[]` holds a whole accepted array.
 */
export function createSchemaArbitrary(schema, name, knownValues) {
  const conforming = createConformingArbitrary(schema, name, knownValues);
  return mixArbitraries(conforming, invalidArbitrary, 40);
}

/** Yields `file`, a truncated or corrupted copy of it, or random bytes. */
export function createFileArbitrary(file) {
  const offset = fc.nat(file.length - 1);
  return fc.oneof(
    fc.constant(file),
    offset.map((length) => file.subarray(0, length)),
    fc
      .tuple(fc.nat(400), fc.nat(255))
      .map(([index, byte]) => Uint8Array.from(file).with(index, byte)),
    fc.uint8Array(),
  );
}
