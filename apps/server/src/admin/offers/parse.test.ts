import { describe, expect, test } from 'vitest';
import { matchStoredOffers } from './matching.ts';
import { parseOffers } from './parse.ts';

const HEADER = 'partnerName,title,terms,validFrom,validTo,code';
const ROW = 'Café,Coffee,One each,2027-06-01,2027-06-30,007';
const CSV = `${HEADER}\n${ROW}`;

function readOffers(text, dateOrder) {
  return parseOffers(text, { timeZone: 'Europe/London', dateOrder }).map(({ offer }) => offer);
}

function readEnd(text, dateOrder) {
  const [offer] = readOffers(`${HEADER}\nCafé,Coffee,,2020-01-01,"${text}",A`, dateOrder);
  return offer.validTo.toISOString();
}

describe('a file', () => {
  test.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['carriage returns', CSV.replace('\n', '\r')],
    ['a title and empty rows', `Offers; June, 2027\n\n${HEADER}\n,,,,,\n${ROW}\n\n`],
    ['other headings', `Partner,Offer,T&Cs,Start date,Valid_To (last day),PROMO CODE\n${ROW}`],
    ['an extra column', `Notes,${HEADER}\nCall Sam,${ROW}`],
    ['a space before a quoted cell', CSV.replace('One each', ' "One each"')],
  ])('can have %s', (_trait, text) => {
    expect(readOffers(text)).toEqual(readOffers(CSV));
  });

  test('has pasted whitespace in a title replaced by spaces', () => {
    const text = CSV.replace('Coffee', '"Free\u00a0hot\ncoffee"');
    expect(readOffers(text)).toMatchObject([{ title: 'Free hot coffee' }]);
  });

  test('keeps an empty cell between tabs', () => {
    const text = CSV.replace('One each', '').replaceAll(',', '\t');
    expect(readOffers(text)).toMatchObject([{ terms: '', code: '007' }]);
  });

  test.each([
    ['', 'no header row'],
    [HEADER, 'no offers'],
    [CSV.replace('validTo', 'last'), 'Row 1: the header has no column for validTo'],
    [`${HEADER},code\n${ROW},B`, 'more than one code column'],
    [CSV.replace('One each', 'One, each'), 'Row 2: has more cells than the header'],
    [CSV.replace('06-30', '05-30'), 'Row 2: validTo must be after validFrom'],
    [CSV.replace('007', '5.01E+12'), 'Row 2: code was rounded'],
    [CSV.replace('Coffee', '#REF!'), "Row 2: title holds a spreadsheet's error"],
    [`${CSV}\n${ROW}`, 'Row 3: repeats the partner and code of row 2'],
  ])('%j is refused with "%s"', (text, message) => {
    expect(() => readOffers(text)).toThrow(message);
  });

  test('has each fault named by its spreadsheet row', () => {
    const text = `Title\n${HEADER}\nA,,"Two\nlines",2027-06-01,2027-06-30,A\n\nB,Tea,,,2027-06-30,B`;
    expect(() => readOffers(text)).toThrow(
      'Row 3: title is required.\nRow 5: validFrom is required.\nNothing',
    );
  });
});

describe('an end date', () => {
  test.each([
    '2027-06-30',
    '2027/6/30',
    '20270630',
    '30/06/2027',
    '6/30/27',
    '30.06.2027',
    '30-Jun-27',
    'June 30, 2027',
    'Wednesday 30th June 2027',
    '46568',
    '2027-06-30 00:00:00',
    '6/30/2027 12:00 AM',
  ])('%s runs to the end of that day', (text) => {
    expect(readEnd(text)).toBe('2027-06-30T22:59:59.999Z');
  });

  test.each([
    '2027-06-30 18:00',
    '30 June 2027 at 6pm',
    '6/30/2027, 6:00:00 PM',
    '2027-06-30T17:00:00.000Z',
    '2027-06-30 19:00:00+02',
  ])('%s is that instant', (text) => {
    expect(readEnd(text)).toBe('2027-06-30T17:00:00.000Z');
  });

  test.each(['2027-02-30', '27-06-30', 'June 2027', '30/06', '2027-06-30 25:00', 'soon'])(
    '%s is refused',
    (text) => {
      expect(() => readEnd(text)).toThrow(`Row 2: validTo "${text}" is not a date`);
    },
  );

  test('is named when its day and month can be swapped', () => {
    expect(() => readEnd('01/02/2027')).toThrow('"01/02/2027" can be 2027-02-01 or 2027-01-02');
  });

  test('follows the given order', () => {
    expect(readEnd('01/02/2027', 'mdy')).toBe('2027-01-02T23:59:59.999Z');
  });

  test('follows the order that another date in the file proves', () => {
    const [offer] = readOffers(`${HEADER}\nCafé,Coffee,,31/01/2027,01/03/2027,A`);
    expect(offer.validTo.toISOString()).toBe('2027-03-01T23:59:59.999Z');
  });

  test('is ambiguous in a file that has both orders', () => {
    const text = `${HEADER}\nA,Tea,,01/31/2027,31/03/2027,A\nB,Tea,,2027-01-01,04/05/2027,B`;
    expect(() => readOffers(text)).toThrow('Row 3: validTo "04/05/2027" can be');
  });
});

describe('a row', () => {
  const [stored] = readOffers(CSV);
  const JULY = { validFrom: new Date('2027-07-01'), validTo: new Date('2027-07-31') };

  function matchRows(...changeSets) {
    const rows = changeSets.map((changes) => ({ offer: { ...stored, ...changes } }));
    return matchStoredOffers(rows, [stored]).map((match) => match.stored);
  }

  test.each([
    ['title', { title: 'Tea' }],
    ['code', { code: 'NEW' }],
    ['period', JULY],
    ['letter case', { partnerName: 'CAFÉ' }],
  ])('with another %s updates the stored offer', (_field, changes) => {
    expect(matchRows(changes)).toEqual([stored]);
  });

  test.each([
    ['partner', { partnerName: 'Gym' }],
    ['code and period', { code: 'NEW', ...JULY }],
  ])('with another %s is a new offer', (_field, changes) => {
    expect(matchRows(changes)).toEqual([undefined]);
  });

  test('that matches by code takes precedence over one that matches by title', () => {
    expect(matchRows({ code: 'NEW' }, { title: 'Tea' })).toEqual([undefined, stored]);
  });
});
