import { createCropFormSchema, createFieldFormSchema, createTruckFormSchema } from './list-forms';

const context = { otherItems: [], decimalSeparator: '.' };
const FIELD = { name: 'North', cropId: null, acres: '', landlordName: 'Berg', landlordSharePct: '', insuranceUnit: '' };

test('reads grouped digits in acres and a decimal comma in a share', () => {
  const values = createFieldFormSchema(context).parse({ ...FIELD, acres: '1,280', landlordSharePct: '33,333' });
  expect(values).toMatchObject({ acres: 1280, landlordSharePct: 33.333 });
});

test.each([
  ['name', { name: '  ' }],
  ['acres', { acres: '0' }],
  ['landlordSharePct', { landlordSharePct: '101' }],
  ['landlordName', { landlordName: '', landlordSharePct: '50' }],
])('reports an error beside %s for %j', (inputName, changes) => {
  const { error } = createFieldFormSchema(context).safeParse({ ...FIELD, ...changes });
  expect(error.issues).toMatchObject([{ path: [inputName] }]);
});

test('stores a capacity typed in kilograms as pounds', () => {
  const { capacityLb } = createTruckFormSchema(context, 'kg').parse({ name: 'Semi', capacityLb: '25 000' });
  expect(capacityLb).toBeCloseTo(55_115.57);
});

test('states the capacity limit in the unit of the input', () => {
  const { error } = createTruckFormSchema(context, 'kg').safeParse({ name: 'Semi', capacityLb: '300000' });
  expect(error.issues[0].message).toMatch('226,796 kg');
});

test('refuses a test weight of 0', () => {
  const { error } = createCropFormSchema(context).safeParse({
    name: 'Flax',
    testWeightLbPerBu: '0',
    standardMoisturePct: '9',
  });
  expect(error.issues).toMatchObject([{ path: ['testWeightLbPerBu'] }]);
});
