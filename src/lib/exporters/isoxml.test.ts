import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { difference } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { getOctoberTime, listTestHarvests, MARKUP_NAME, RING_FIELD } from '../../../tests/support/reports';
import { createTaskDataZip } from './isoxml';

async function exportTaskData(loads, fields) {
  const { harvests } = await listTestHarvests(loads, fields);
  const files = unzipSync(await createTaskDataZip(harvests, MARKUP_NAME, '1.2.3'));
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    strFromU8(files['TASKDATA/TASKDATA.XML']),
    'text/xml',
  );
}

function listValues(parent, tagName, attributeName) {
  return [...parent.getElementsByTagName(tagName)].map((element) => element.getAttribute(attributeName));
}

function getTotalsByDdi(timeElement) {
  const values = listValues(timeElement, 'DLV', 'B');
  return Object.fromEntries(listValues(timeElement, 'DLV', 'A').map((ddi, index) => [ddi, Number(values[index])]));
}

test('declares version 4.3 and the version of the app', async () => {
  const { documentElement } = await exportTaskData([{}]);
  const attributeNames = ['VersionMajor', 'VersionMinor', 'ManagementSoftwareVersion'];
  expect(attributeNames.map((name) => documentElement.getAttribute(name))).toEqual(['4', '3', '1.2.3']);
});

test('has one task per field and crop, unassigned loads included', async () => {
  const document = await exportTaskData([
    { recordedAt: getOctoberTime(1) },
    { recordedAt: getOctoberTime(2), cropId: 'crop-oats' },
    { recordedAt: getOctoberTime(3), cropId: null, fieldId: null },
    { recordedAt: getOctoberTime(4) },
  ]);
  expect(listValues(document, 'TSK', 'B')).toEqual([
    '2026 Corn, North 80',
    '2026 Oats, North 80',
    '2026 Harvest, No field',
  ]);
});

test('accumulates the totals of a task in kilograms and parts per million', async () => {
  const document = await exportTaskData([{ moisturePct: 32 }, { moisturePct: 15, recordedAt: getOctoberTime(15) }]);
  expect([...document.getElementsByTagName('TIM')].map(getTotalsByDdi)).toEqual([
    { '005A': 12_701, '00B7': 10_160, '00B8': 150_000, '0106': 320_000 },
    { '005A': 25_401, '00B7': 22_861, '00B8': 150_000, '0106': 235_000 },
  ]);
});

test('gives only the wet mass without a crop and a moisture', async () => {
  expect(getTotalsByDdi(await exportTaskData([{ cropId: null }]))).toEqual({ '005A': 12_701 });
});

test('writes a position with nine decimals and no exponent', async () => {
  const document = await exportTaskData([{ lat: 1e-7, lon: -93.12345678901 }]);
  expect(['A', 'B'].flatMap((name) => listValues(document, 'PTN', name))).toEqual(['0.000000100', '-93.123456789']);
});

test('writes the area and the outer and inner rings of a field', async () => {
  const document = await exportTaskData([{}], [RING_FIELD]);
  expect(listValues(document, 'PFD', 'D')).toEqual(['323749']);
  expect(listValues(document, 'LSG', 'A')).toEqual(['1', '2']);
  expect(['C', 'D'].map((name) => listValues(document, 'PNT', name)[0])).toEqual(['42.000000000', '-94.000000000']);
});

test('cuts names to 32 characters, and keeps them escaped and distinct', async () => {
  const fields = [
    { id: 'north', name: MARKUP_NAME },
    { id: 'south', name: MARKUP_NAME.replace('1234', '5678') },
  ];
  const document = await exportTaskData([{}, { fieldId: 'south' }], fields);
  expect(listValues(document, 'PFD', 'C')).toEqual([MARKUP_NAME.slice(0, 32), `${MARKUP_NAME.slice(0, 28)} (2)`]);
});

test('replaces a control character that XML cannot contain', async () => {
  const document = await exportTaskData([{}], [{ id: 'north', name: 'North\u000780' }]);
  expect(listValues(document, 'PFD', 'C')).toEqual(['North 80']);
});

test('defines every id that it references', async () => {
  const document = await exportTaskData([{}, { cropId: 'crop-oats', fieldId: null }, { cropId: null }]);
  const definedIds = ['CTR', 'FRM', 'CTP', 'PDT', 'PFD', 'TSK', 'DVC', 'DET'].flatMap((tag) =>
    listValues(document, tag, 'A'),
  );
  expect(difference(document.toString().match(/(?<=")[A-Z]{3}\d+(?=")/g), definedIds)).toEqual([]);
});
