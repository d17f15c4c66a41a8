// Reads numbers as people type them. Each parser returns { value } or { error }.

const NUMBER = String.raw`[\d.,]+`;
const FEET_MARK = String.raw`(?:'|ft\.?|feet|foot)`;
const INCH_MARK = String.raw`(?:"|in\.?|inch|inches)`;
const INCHES = String.raw`(?:(${NUMBER})|(?:(\d+)[ -]+)?(\d+)/(\d+))`;

const FEET_ONLY = new RegExp(`^(${NUMBER}) ?${FEET_MARK}?$`);
const FEET_AND_INCHES = new RegExp(`^(?:(${NUMBER}) ?${FEET_MARK} ?-? ?)?${INCHES} ?(${INCH_MARK})?$`);
const VOLT_AMPERES = new RegExp(`^(${NUMBER}) ?(k?va)?$`);

const plainForm = (text) =>
  text
    .replace(/[”“″]|['’′]{2}/g, '"')
    .replace(/[’‘′´`]/g, "'")
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** A comma before exactly three digits groups thousands; any other is a decimal mark. NaN if malformed. */
function numberFrom(digits) {
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(digits)) return Number(digits.replaceAll(',', ''));
  if (/^[1-9]\d{0,2}(\.\d{3})+,\d+$/.test(digits)) return Number(digits.replaceAll('.', '').replace(',', '.'));
  return Number(digits.replace(',', '.'));
}

function explain(typed, example) {
  if (typed === '') return { error: `Enter a number, such as ${example}.` };
  if (/^- ?[\d.,]/.test(typed)) return { error: 'This can’t be negative.' };
  if (/^[\d.,]+( [\d.,]+)+$/.test(typed)) return { error: `That is two numbers. Enter one, such as ${example}.` };
  if (/^\d*([.,]\d*){2,}$/.test(typed)) return { error: 'That has more than one decimal mark.' };
  return { error: `That isn’t a number. Enter one such as ${example}.` };
}

const ambiguous = (digits) => ({
  error: `${digits} could mean ${digits.replace('.', '')} or ${Number(digits).toFixed(2)}. Enter the one you mean.`,
});

export function parseVoltAmperes(text) {
  const typed = plainForm(text);
  if (/\d ?(k?w|(kilo)?watts?)$/.test(typed)) return { error: 'Enter VA, not watts. VA is watts ÷ power factor.' };
  if (/\d ?(a|amps?)$/.test(typed)) return { error: 'Enter VA, not amps. VA is amps × volts.' };
  const [, digits = '?', unit] = typed.match(VOLT_AMPERES) ?? [];
  const value = numberFrom(digits);
  if (Number.isNaN(value)) return explain(typed, '1200 or 1.2 kVA');
  if (unit === 'kva') return { value: Math.round(value * 1e6) / 1e3 };
  return /^[1-9]\d?\.\d{3}$/.test(digits) ? ambiguous(digits) : { value };
}

export function parseFeet(text) {
  const typed = plainForm(text);
  const notALength = explain(typed, `96.5 or 96' 6"`);
  if (/\d ?([mck]?m|met(er|re)s?|yds?|yards?)$/.test(typed)) {
    return { error: 'Enter feet, not meters or yards. 1 m is 3.28 ft.' };
  }

  const [, digits] = typed.match(FEET_ONLY) ?? [];
  if (digits) {
    if (/^[1-9]\.\d\d0$/.test(digits)) return ambiguous(digits);
    return Number.isNaN(numberFrom(digits)) ? notALength : { value: numberFrom(digits) };
  }

  const [, feet, decimalInches, wholeInches = 0, above, below, inchMark] = typed.match(FEET_AND_INCHES) ?? [];
  if (!feet && !inchMark) return notALength;
  if (Number(above) >= Number(below)) return { error: `Put a space before the fraction, as in 2 7/8".` };
  const inches = decimalInches ? numberFrom(decimalInches) : Number(wholeInches) + above / below;
  if (feet && inches >= 12) return { error: 'The inches must be under 12.' };
  const value = numberFrom(feet ?? '0') + inches / 12;
  return Number.isNaN(value) ? notALength : { value };
}

export function parseCount(text) {
  const typed = plainForm(text);
  if (/^\d+([.,]0?)?$/.test(typed)) return { value: parseInt(typed, 10) };
  return /^\d*[.,]\d+$/.test(typed) ? { error: 'Enter a whole number.' } : explain(typed, '2');
}
