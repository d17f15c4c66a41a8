// The rule for each typed field. Each takes text and returns { value } or { error }.
import { formatNumber } from '../../utils/numbers.js';
import { parseCount, parseFeet, parseVoltAmperes } from '../../utils/quantities.js';
import { isDay } from '../../utils/dates.js';
import { tidyText } from '../../utils/text.js';
import {
  MAX_CIRCUIT_NUMBER_LENGTH,
  MAX_FIXTURES,
  MAX_LABEL_LENGTH,
  MAX_LENGTH_FT,
  MAX_LOAD_VA,
  MAX_NAME_LENGTH,
} from './limits.js';

const LONGEST = `${formatNumber(MAX_LENGTH_FT)} ft`;
export const LOAD_RANGE = `A pole’s load must be 0 to ${formatNumber(MAX_LOAD_VA)} VA.`;

const checked = (parse, isAllowed, error) => (text) => {
  const parsed = parse(text);
  return parsed.error || isAllowed(parsed.value) ? parsed : { error };
};

const orWhenBlank = (value, read) => (text) => (text.trim() === '' ? { value } : read(text));

const textUpTo = (most) =>
  checked(
    (text) => ({ value: tidyText(text) }),
    (text) => text.length <= most,
    `Use at most ${most} characters.`,
  );

export const readProjectName = checked(textUpTo(MAX_NAME_LENGTH), Boolean, 'Enter a project name.');
export const readCompany = textUpTo(MAX_NAME_LENGTH);
export const readCircuitNumber = textUpTo(MAX_CIRCUIT_NUMBER_LENGTH);
export const readLabel = checked(textUpTo(MAX_LABEL_LENGTH), Boolean, 'Enter a label.');
export const readDate = (text) => (isDay(text) ? { value: text } : { error: 'Enter a complete date.' });

export const readLoad = orWhenBlank(
  null,
  checked(parseVoltAmperes, (loadVA) => loadVA <= MAX_LOAD_VA, LOAD_RANGE),
);

export const readFixtureCount = checked(
  parseCount,
  (count) => count >= 1 && count <= MAX_FIXTURES,
  `A pole has 1 to ${MAX_FIXTURES} fixtures.`,
);

export const readDistance = checked(
  parseFeet,
  (feet) => feet > 0 && feet <= MAX_LENGTH_FT,
  `This must be greater than 0 and at most ${LONGEST}.`,
);

export const readManualLength = orWhenBlank(null, readDistance);

export const readAllowance = orWhenBlank(
  0,
  checked(parseFeet, (feet) => feet <= MAX_LENGTH_FT, `This must be 0 to ${LONGEST}.`),
);
