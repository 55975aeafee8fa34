import { formatCsv, formatCsvRows } from './format-csv';

test('a file starts with a byte order mark and ends each line with CRLF', () => {
  expect(formatCsv(['Field'], [['Côté']])).toBe('\uFEFFField\r\nCôté\r\n');
});

test('quotes text with commas, quotes or line breaks', () => {
  expect(formatCsvRows([['a,b', 'the "80"', 'x\ny']])).toBe('"a,b","the ""80""","x\ny"\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('text that looks like the formula %j stays text', (text) => {
  expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
});

test('a negative number stays a number', () => {
  expect(formatCsvRows([[-93.625, null, 0]])).toBe('-93.625,,0\r\n');
});

test('appending pages gives the same file as formatting all rows at once', () => {
  const pages = [[[1], [2]], [], [[3]]];
  expect(formatCsv(['n'], []) + pages.map(formatCsvRows).join('')).toBe(formatCsv(['n'], pages.flat()));
});
