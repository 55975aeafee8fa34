import { screen } from '@testing-library/react-native';

import { saveFieldSeason } from '@/db/repositories/field-seasons';

import { createBoundaryGeoJson, createSquare, toLonLat } from '../support/boundary-files';
import { insertField } from '../support/records';
import { advanceTime, chooseOption, pressButton } from '../support/screens/interactions';
import { renderConnectedCart } from '../support/screens/render-cart';

const FILL_DETECTION_MS = 13_000;

/** Fills the cart in Creek Bottom while North 80 and corn are selected. */
async function fillInCreekBottom(cropId = 'crop-soybeans') {
  const app = await renderConnectedCart({
    weightLb: 2000,
    preferences: { currentFieldId: 'north', currentCropId: 'crop-corn' },
    async seed(scope) {
      await insertField(scope, { id: 'north', name: 'North 80' });
      await insertField(scope, {
        id: 'creek',
        name: 'Creek Bottom',
        boundaryGeoJson: createBoundaryGeoJson(createSquare()),
      });
      await saveFieldSeason(scope, 'creek', 2026, { cropId });
    },
  });
  const [lon, lat] = toLonLat([100, 100]);
  app.services.location.setPosition({ lat, lon });
  app.scale.setWeight(30_000);
  await advanceTime(FILL_DETECTION_MS);
  return app;
}

test('one tap records the next unload with the suggested field and its crop', async () => {
  const { settleAt, listRecords } = await fillInCreekBottom();
  await pressButton('Switch to Creek Bottom');
  await settleAt(2000);
  expect(await listRecords('transactions')).toMatchObject([{ fieldId: 'creek', cropId: 'crop-soybeans' }]);
});

test('an unanswered suggestion leaves the field unchanged', async () => {
  const { settleAt, listRecords } = await fillInCreekBottom();
  expect(screen.getByText('Harvesting Creek Bottom?')).toBeOnTheScreen();
  await settleAt(2000);
  expect(await listRecords('transactions')).toMatchObject([{ fieldId: 'north', cropId: 'crop-corn' }]);
});

test('a suggested field without a crop asks for it', async () => {
  const { runtime, listRecords } = await fillInCreekBottom(null);
  await pressButton('Switch to Creek Bottom');
  expect(screen.getByText('Which crop is in Creek Bottom?')).toBeOnTheScreen();
  await chooseOption(/Wheat/);
  expect(runtime.preferences.getState()).toMatchObject({ currentFieldId: 'creek', currentCropId: 'crop-wheat' });
  expect(await listRecords('fieldSeasons')).toMatchObject([{ fieldId: 'creek', cropId: 'crop-wheat' }]);
});

test('a declined field is not offered on the next fill', async () => {
  const { scale } = await fillInCreekBottom();
  await pressButton('No, not Creek Bottom');
  scale.setWeight(50_000);
  await advanceTime(FILL_DETECTION_MS);
  expect(screen.queryByText('Harvesting Creek Bottom?')).toBeNull();
});
