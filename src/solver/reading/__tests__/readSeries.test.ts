import { readSeries } from '../readSeries'

const read = (text, field = 'value') => {
  const reading = readSeries(text)
  return reading.error ?? reading.terms.map((term) => term && term[field])
}

describe.each([
  [
    'separators',
    [
      '3,7,11,15',
      '3 7 11 15',
      '3;7;11;15',
      '3, 7; 11 15',
      '3,7, 11, 15',
      '3,7 11 15',
      '  3 , 7 , 11 , 15  ',
      '3,,7,11,15',
      '3 | 7 | 11 | 15',
      '3, 7, 11 and 15',
      '3, 7, 11, and 15',
      '3 → 7 -> 11 => 15',
      '3 · 7 · 11 · 15',
    ],
  ],
  [
    'rows and columns',
    [
      '3\t7\t11\t15',
      '3\n7\n11\n15\n',
      '3,\r\n7,\r\n11,\r\n15',
      '3,7\n11,15',
      '• 3\n• 7\n• 11\n• 15',
    ],
  ],
  [
    'endings',
    [
      ',',
      '.',
      '...',
      ', …',
      ', ?',
      '?',
      ', ___',
      ', ( )',
      ', (....)',
      ' X',
      ', __, __',
      ', ?, ?, ...',
      ' = ?',
      ', —',
      ', □',
    ].map((ending) => `3, 7, 11, 15${ending}`),
  ],
  [
    'brackets and quotes',
    [
      '[3, 7, 11, 15]',
      '{3, 7, 11, 15}',
      '(3, 7, 11, 15, ...).',
      '“3, 7, 11, 15”',
      '"3","7","11","15"',
      "['3', '7', '11', '15']",
      '(3, 7), (11, 15)',
    ],
  ],
  [
    'lead-ins',
    ['What comes next? 3, 7, 11, 15', 'Find the next term: 3 7 11 15', 'a = [3,7,11,15]'],
  ],
  [
    'other keyboards',
    [
      '3，7，11，15，（ ）。',
      '3、7、11、15',
      '３，７，１１，１５',
      '٣، ٧، ١١، ١٥، ؟',
      '۳ ۷ ۱۱ ۱۵',
      '३, ७, ११, १५।',
      '๓ ๗ ๑๑ ๑๕',
      '𝟑, 𝟕, 𝟏𝟏, 𝟏𝟓',
    ],
  ],
  [
    'invisible characters',
    [
      '3,\u00a07,\u00a011,\u00a015\u200b',
      '\ufeff3\u00a07\u00a011\u00a015',
      '\u202a3, 7, 11, 15\u202c',
    ],
  ],
  [
    'spellings of a number',
    [
      '+3, +7, +11, +15',
      '3.0, 7.0, 11.0, 15.0',
      '03, 07, 11, 15',
      '003,007,011,015',
      '3e0, 70e-1, 1.1E+01, 1.5 × 10¹',
    ],
  ],
])('%s', (_kind, texts) => {
  test.each(texts)('%j reads as 3, 7, 11, 15', (text) => {
    expect(read(text, 'text')).toEqual(['3', '7', '11', '15'])
  })
})

test.each([
  ['−3, −7, −11', [-3, -7, -11]],
  ['4, – 8, 16, – 32', [4, -8, 16, -32]],
  ['4 -8 16', [4, -8, 16]],
  ['(−3), (−7), —11', [-3, -7, -11]],
  ['-0, -0.0, -0/5', [0, 0, 0]],
  ['.5, 1, 1.5', [0.5, 1, 1.5]],
  ['2·5, 3·5, 4·5', [2.5, 3.5, 4.5]],
  ['1.125, 2.250, 3.375', [1.125, 2.25, 3.375]],
  ['0.1, 0.2, 0.30000000000000004', [0.1, 0.2, 0.1 + 0.2]],
  ['1², 2², 3^2, 10¹²', [1, 4, 9, 1e12]],
  ['1000000000000, 0, -1000000000000', [1e12, 0, -1e12]],
  ['1/2, 1/4, 1/8', [0.5, 0.25, 0.125]],
])('%j has the values %j', (text, values) => {
  expect(read(text)).toEqual(values)
})

test.each([
  ['2/4, 3/-6, -04/08, 6/2', ['2/4', '-3/6', '-4/8', '6/2']],
  ['½, 1⁄4, ¹⁄₈, 1 / 16', ['1/2', '1/4', '1/8', '1/16']],
  ['1, 1 1/2, 2, 2 1/2', ['1', '3/2', '2', '5/2']],
  ['-1½ -½ ½ 1½', ['-3/2', '-1/2', '1/2', '3/2']],
  ['4 2 1 1/2 1/4', ['4', '2', '1', '1/2', '1/4']],
  ['0.50, 1.5e-7, 1e6', ['0.5', '0.00000015', '1000000']],
])('%j keeps the exact text %j', (text, texts) => {
  expect(read(text, 'text')).toEqual(texts)
})

test.each(['?', '??', '__', 'x', 'N', '( )', '(?)', '(....)', '..?..', '—', '---', '□', '？'])(
  '%j is a blank',
  (blank) => {
    expect(read(`3, 7, ${blank}, 15, ...`)).toEqual([3, 7, null, 15])
    expect(read(`${blank}, 7, 11, 15`)).toEqual([null, 7, 11, 15])
  },
)

describe('commas and spaces between digits', () => {
  test.each([
    '100,200,300,400',
    '100 200 300 400',
    '2,12,121,1121',
    '1,2,6,24,120,720',
    '1, 2, 6, 24,120',
    '1,2,6, 24,120,720',
    '5, 25,125, 625',
    '5, 25 125, 625',
    '480,240,360, 900, 3150',
    '120,110, 130,150',
    '100,-200,300,-400',
    '7,5, 7, 17, 63',
    '100 200 300\n400 500 600',
    '100\u00a0200\u00a0300',
  ])('separate the terms of %j', (text) => {
    expect(read(text)).toEqual(text.match(/-?\d+/g).map(Number))
  })

  test.each([
    ['1,000, 2,000, 3,000', [1000, 2000, 3000]],
    ['1,100 1,300 1,200', [1100, 1300, 1200]],
    ['125, 625, 3,125, 15,625', [125, 625, 3125, 15625]],
    ['999, ?, 1,001, 1,002', [999, null, 1001, 1002]],
    ['"1,500","2,500","3,500"', [1500, 2500, 3500]],
    ['125,625,"3,125","15,625"', [125, 625, 3125, 15625]],
    ['1,234.5; 2,345.5; 3,456.5', [1234.5, 2345.5, 3456.5]],
    ['1/10, 1/100, 1/1,000', [0.1, 0.01, 0.001]],
    ['50,000, 1,00,000, 1,50,000', [50000, 100000, 150000]],
    ['1 000, 2 000, 3 000', [1000, 2000, 3000]],
    ['1\u202f500 2\u202f500 3\u202f500', [1500, 2500, 3500]],
    ["1'500 2’500 3'500", [1500, 2500, 3500]],
  ])('group the digits of %j', (text, values) => {
    expect(read(text)).toEqual(values)
  })
})

test.each([
  ['1,5; 2,5; 3,5', /^Is “1,5” one number\? Write decimals with a point/],
  ['0,5, 1, 1,5, 2', /^Is “0,5” one number\? Write decimals with a point/],
  ['1,000,2,000,3,000', /one number\? Write thousands with digits only/],
  ['1 000 2 000 3 000', /one number\? Write thousands with digits only/],
  ['2, 5, 26, 677, 458,330', /^Is “458,330” one number/],
  ['5,25, 125, 625, 3,125', /^Is “3,125” one number/],
  ['250, 500, 1.000, 2.000', /^Is “1.000” a decimal/],
  ['1 1 1/2 2 2 1/2', /^Is “1 1\/2” one mixed number/],
  ['1-2-3', /^“1-2” has a dash that may be a minus/],
  ['4 – 8 – 16', /dash that may be a minus/],
  ['- 3\n- 7\n- 11', /dash that may be a minus/],
  ['1, 2, 3, ..., 100', /may hide any number of terms/],
  ['3, 7, , 15', /nothing between its commas/],
  ['12. 3, 7, 11', /^“12.” looks like a label/],
  ['4) 3, 7, 11', /looks like a label/],
  ['3, 7, 11, ? (1) 15 (2) 16', /may be a label or a negative number/],
  ['(2), 4, (8), 16', /may be a label or a negative number/],
])('%j could be read two ways, so it asks', (text, message) => {
  expect(read(text)).toMatch(message)
})

test.each([
  'abc',
  '3.4.5',
  '0x10',
  'Infinity',
  'NaN',
  '2x',
  '10%',
  '3!',
  '1/2/3',
  '1?',
  '1_000',
  '①',
  '<b>',
])('%j is named as not a number', (piece) => {
  expect(read(`1, 2, ${piece}, 4`)).toBe(`“${piece}” is not a number`)
})

test.each([
  ['', /^Enter at least 3 numbers$/],
  [', ,', /^Enter at least 3 numbers$/],
  ['5, 9', /^Enter at least 3 numbers$/],
  ['5, 9, ?', /^Enter at least 3 numbers$/],
  ['5, ?, 9', /^Enter at least 3 numbers$/],
  ['1, ?, 3, ?, 5', /Only one number can be left blank/],
  ['1, 2, 1000000000001', /too large/],
  ['1, 2, 1e999', /too large/],
  ['1, 2, 9^99', /too large/],
  ['1, 2, 1/1000000000001', /too large/],
  ['1, 2, 0.1234567890123456789', /too many decimal places/],
  ['1, 2, 999999999999.99999', /too many decimal places/],
  ['1, 2, 1e-999', /too many decimal places/],
  ['1/0, 2, 3', /^“1\/0” divides by zero/],
  ['2(3), 4, 5', /not a number/],
  ['(-2)², 4, 5', /not a number/],
  ['½2, 4, 5', /not a number/],
  ['minus 3, 7, 11', /^“minus” is not a number/],
])('%j is refused', (text, message) => {
  expect(read(text)).toMatch(message)
})

test('takes 30 terms and no more', () => {
  expect(read('7 '.repeat(30))).toHaveLength(30)
  expect(read('7 '.repeat(31))).toBe('Enter at most 30 numbers. This has 31')
  expect(read('7 '.repeat(1e6))).toBe('That text is too long. Enter at most 30 numbers')
})
