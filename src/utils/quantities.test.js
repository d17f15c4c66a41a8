import { parseCount, parseFeet, parseVoltAmperes } from './quantities.js';

test.each([
  '1200',
  '1,200',
  ' 1200 VA',
  '1.2 kVA',
  '1,2kva',
  '1200.0',
  '1,200.00',
  '1.200,0',
  '１２００',
  '1200\u00a0va',
])('reads %j as 1,200 VA', (typed) => expect(parseVoltAmperes(typed)).toEqual({ value: 1200 }));

// prettier-ignore
test.each([
  '96.5', '96,5', '96.5 ft', "96.5'", `96'-6"`, `96' - 6"`, '96’ 6”', `96'6"`, "96' 6", "96'-6''", '96′–6″', '96 ft 6 in',
  '96.5 FEET', '1158"',
])('reads %j as 96.5 ft', (typed) => expect(parseFeet(typed)).toEqual({ value: 96.5 }));

test.each([`68' - 2 7/8"`, `68'-2-7/8"`, `68' 2⅞"`])('reads %j as 68.2396 ft', (typed) =>
  expect(parseFeet(typed).value).toBeCloseTo(68.2396, 4),
);

test.each([
  [parseVoltAmperes, '150 W', /watts ÷ power factor/],
  [parseVoltAmperes, '10 A', /not amps/],
  [parseVoltAmperes, '1.200', /could mean 1200 or 1.20/],
  [parseVoltAmperes, '1e3', /isn’t a number/],
  [parseVoltAmperes, '.', /isn’t a number/],
  [parseVoltAmperes, '-5', /negative/],
  [parseFeet, '30 m', /not meters/],
  [parseFeet, '12 6', /two numbers/],
  [parseFeet, '1.2.3', /decimal mark/],
  [parseFeet, '−5', /negative/],
  [parseFeet, 'abc', /isn’t a number/],
  [parseFeet, '', /Enter a number/],
  [parseFeet, '1.200', /could mean/],
  [parseFeet, `5' 14"`, /under 12/],
  [parseFeet, `68' 27/8"`, /space before the fraction/],
  [parseCount, '1.5', /whole number/],
  [parseCount, '1,000', /whole number/],
])('%p refuses %j and names the cause', (parse, typed, cause) =>
  expect(parse(typed)).toEqual({ error: expect.stringMatching(cause) }),
);
