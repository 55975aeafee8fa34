import { createBoundaryGeoJson, createSquare, toLonLat } from '../../../tests/support/boundary-files';
import { advanceTime, startTestCart } from '../../../tests/support/recording';
import { insertField } from '../../../tests/support/records';
import { createFieldSuggester } from './field-suggester';

const EAST_OFFSETS_M = { west: 0, middle: 1000, east: 2000 };
const ROAD_OFFSET_M = 500;

async function seedFields(scope) {
  for (const [id, eastM] of Object.entries(EAST_OFFSETS_M)) {
    await insertField(scope, { id, name: id, boundaryGeoJson: createBoundaryGeoJson(createSquare({ eastM })) });
  }
}

/** Starts a cart that stands in the east field while the west field is selected. */
async function startSuggester(options = {}) {
  const cart = await startTestCart({ seed: seedFields, preferences: { currentFieldId: 'west' }, ...options });
  const suggester = createFieldSuggester(cart.runtime);
  suggester.watchScale();

  function moveCart(eastM) {
    const [lon, lat] = toLonLat([eastM + 100, 100]);
    cart.services.location.setPosition({ lat, lon });
  }

  moveCart(EAST_OFFSETS_M.east);
  await advanceTime(15_000);
  const fillCart = () => advanceTime(cart.scale.fill(12_000, 300) + 30_000);
  return { cart, suggester, moveCart, fillCart, getFieldId: () => suggester.state.getState().fieldId };
}

test('suggests the field in which the cart is filled', async () => {
  const { fillCart, getFieldId } = await startSuggester();
  await fillCart();
  expect(getFieldId()).toBe('east');
});

describe('suggests nothing', () => {
  test('for an unload in another field', async () => {
    const { cart, getFieldId } = await startSuggester();
    await cart.unloadGrain(30_000);
    expect(getFieldId()).toBeNull();
  });

  test('for weight gained while the scale was disconnected', async () => {
    const { cart, getFieldId } = await startSuggester();
    await cart.reconnectAt(50_000);
    await advanceTime(30_000);
    expect(getFieldId()).toBeNull();
  });

  test.each([
    ['in the selected field', { preferences: { currentFieldId: 'east' } }],
    ['on a watching device', { role: 'watch' }],
  ])('for a fill %s', async (_description, options) => {
    const { fillCart, getFieldId } = await startSuggester(options);
    await fillCart();
    expect(getFieldId()).toBeNull();
  });

  test('without a position', async () => {
    const { cart, fillCart, getFieldId } = await startSuggester();
    cart.services.location.setPosition(null);
    await fillCart();
    expect(getFieldId()).toBeNull();
  });
});

describe('withdraws the suggestion', () => {
  test('after a fill outside every boundary', async () => {
    const { moveCart, fillCart, getFieldId } = await startSuggester();
    await fillCart();
    moveCart(ROAD_OFFSET_M);
    await fillCart();
    expect(getFieldId()).toBeNull();
  });

  test('when the operator selects a third field', async () => {
    const { cart, fillCart, getFieldId } = await startSuggester();
    await fillCart();
    cart.setPreferences({ currentFieldId: 'middle' });
    expect(getFieldId()).toBeNull();
  });
});

test('suggests a dismissed field again after the selection changes', async () => {
  const { cart, suggester, fillCart, getFieldId } = await startSuggester();
  suggester.dismissField('east');
  cart.setPreferences({ currentFieldId: 'middle' });
  await fillCart();
  expect(getFieldId()).toBe('east');
});

test('requests no position on a farm without boundaries', async () => {
  const { cart, fillCart } = await startSuggester({ seed: insertField });
  const getPosition = jest.spyOn(cart.services.location, 'getPosition');
  await fillCart();
  expect(getPosition).not.toHaveBeenCalled();
});
