import { createUniqueNameSchema, searchByName } from './list-names';

const items = [
  { name: 'René’s 80', archived: false },
  { name: 'Airport', archived: true },
];

function getMessage(name) {
  return createUniqueNameSchema(items).safeParse(name).error?.issues[0].message;
}

test.each(['RENÉ’S 80', ' René’s  80 ', "René's 80", 'Rene\u0301’s 80'])('%j is a duplicate of René’s 80', (name) => {
  expect(getMessage(name)).toMatch('already exists');
});

test('the name of an archived item suggests restoring it', () => {
  expect(getMessage('airport')).toMatch('Restore it');
});

test('a name that only contains another is accepted', () => {
  expect(getMessage('Airport East')).toBeUndefined();
});

test('search ignores case and accents', () => {
  expect(searchByName(items, 'RENE')).toEqual([items[0]]);
});
