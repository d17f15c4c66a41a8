import * as v from 'valibot';
import { isDay } from '../../utils/dates.js';
import { BREAKER_SIZES, MATERIALS, SIZES, VOLTAGES } from '../electrical/tables.js';
import { WIRINGS, wiringsFor } from '../electrical/wirings.js';
import { MAX_CIRCUIT_NUMBER_LENGTH, MAX_FIXTURES, MAX_LABEL_LENGTH, MAX_LOAD_VA, MAX_NAME_LENGTH } from './limits.js';

// Far beyond anything that editing can reach, yet small enough that no sum overflows.
const HUGE = 1e9;

const text = (most) => v.pipe(v.string('must be text'), v.maxLength(most, `is longer than ${most} characters`));
const number = (lowest, highest = HUGE) =>
  v.pipe(
    v.number('must be a number'),
    v.minValue(lowest, `must be at least ${lowest}`),
    v.maxValue(highest, `must be at most ${highest}`),
  );
const whole = (lowest, highest) => v.pipe(number(lowest, highest), v.integer('must be a whole number'));
const oneOf = (choices) => v.picklist(choices, `must be one of ${choices.map((c) => JSON.stringify(c)).join(', ')}`);
const record = (entries) => v.object(entries, 'is missing');
const list = (item) => v.array(item, 'must be a list');
const orNull = (schema) => v.optional(v.nullable(schema), null);

const id = v.pipe(text(100), v.nonEmpty('is empty'));
const positive = v.pipe(number(0), v.gtValue(0, 'must be above 0'));
const point = { x: number(-HUGE), y: number(-HUGE) };
const moment = v.pipe(text(40), v.isoTimestamp('must be a date and time'));

const project = v.pipe(
  record({
    name: text(MAX_NAME_LENGTH),
    company: text(MAX_NAME_LENGTH),
    circuitNumber: text(MAX_CIRCUIT_NUMBER_LENGTH),
    date: v.pipe(
      text(40),
      v.transform((date) => date.split('T')[0]),
      v.check(isDay, 'must be a day such as 2027-01-07'),
    ),
    systemVoltage: oneOf(VOLTAGES),
    wiring: v.optional(oneOf(Object.keys(WIRINGS)), 'single'),
    breakerAmps: orNull(oneOf(BREAKER_SIZES)),
    defaultMaterial: oneOf(MATERIALS),
    defaultAwg: oneOf(SIZES),
    defaultAllowanceFt: v.optional(number(0), 0),
    feetPerUnit: v.nullable(positive),
  }),
  v.check(
    ({ systemVoltage, wiring }) => wiringsFor(systemVoltage).includes(wiring),
    'is three-phase, which needs 208 V or 480 V',
  ),
);

const node = v.pipe(
  record({
    id,
    type: oneOf(['source', 'pole', 'jbox']),
    label: text(MAX_LABEL_LENGTH),
    ...point,
    loadVA: v.nullable(number(0, MAX_LOAD_VA)),
    fixtureCount: whole(0, MAX_FIXTURES),
    leg: orNull(oneOf([0, 1, 2])),
  }),
  v.check(({ type, loadVA }) => type === 'pole' || loadVA === 0, 'is not a pole, so its load must be 0'),
);

const segment = record({
  id,
  fromNodeId: id,
  toNodeId: id,
  material: oneOf(MATERIALS),
  awg: oneOf(SIZES),
  bends: v.optional(list(record(point)), () => []),
  overrideLengthFt: v.nullable(positive),
  allowanceFt: number(0),
});

const designWith = (image) =>
  record({
    project,
    plan: v.nullable(
      record({ fileName: text(1000), pageIndex: whole(0), widthUnits: positive, heightUnits: positive, ...image }),
    ),
    nodes: list(node),
    segments: list(segment),
  });

export const travellingDesignSchema = designWith({ imageBase64: v.string('must be text') });

export const storedDesignSchema = designWith({
  imageKey: v.pipe(text(100), v.regex(/^[a-z0-9]+-\d+\.jpg$/, 'is not the name of a plan image')),
  imageLength: whole(1),
});

export const envelopeSchema = record({
  writer: id,
  history: v.record(id, whole(1), 'is missing'),
  deleted: v.optional(v.boolean('must be true or false'), false),
  project: record({ id, createdAt: moment, updatedAt: moment, revision: whole(1) }),
});
