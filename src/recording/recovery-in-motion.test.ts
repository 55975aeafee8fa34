// Recovery prompts for a cart that bounces before or after the link drops.
import { range } from 'es-toolkit';

import { advanceTime, startTestCart } from '../../tests/support/recording';

async function holdEachForOneSecond(cart, weightsLb) {
  for (const weightLb of weightsLb) {
    cart.scale.setWeight(weightLb);
    await advanceTime(1000);
  }
}

function driveCart(cart, weightLb, { seconds = 30, bounceLb = 300 } = {}) {
  const weightsLb = range(seconds).map((second) => weightLb + bounceLb * Math.cos(2 * second));
  return holdEachForOneSecond(cart, weightsLb);
}

function interruptLink(cart) {
  cart.scale.dropLink();
  cart.scale.restoreLink();
}

test.each([
  [29_000, 0],
  [28_500, 1],
])(
  'a cart that was stable at 30,000 lb and returns bouncing around %i lb gives %i prompts',
  async (weightLb, promptCount) => {
    const cart = await startTestCart();
    interruptLink(cart);
    await driveCart(cart, weightLb);
    expect(cart.getPrompts()).toHaveLength(promptCount);
  },
);

test.each([
  [28_500, 0],
  [27_000, 1],
])(
  'a cart that bounced around 30,000 lb and returns bouncing around %i lb gives %i prompts',
  async (weightLb, promptCount) => {
    const cart = await startTestCart({ weightLb: 0 });
    await driveCart(cart, 30_000, { seconds: 60 });
    interruptLink(cart);
    await driveCart(cart, weightLb);
    expect(cart.getPrompts()).toHaveLength(promptCount);
  },
);

test('a dip as the cart drives off gives no prompt', async () => {
  const cart = await startTestCart();
  await holdEachForOneSecond(cart, [29_900, 29_700, 29_400, 29_300, 29_900]);
  await cart.reconnectAt(30_000);
  expect(cart.getPrompts()).toEqual([]);
});

test('a dip after an interrupted unload adds nothing to its prompt', async () => {
  const cart = await startTestCart();
  const durationMs = cart.scale.unload(28_000);
  interruptLink(cart);
  await advanceTime(durationMs);
  await driveCart(cart, 2000, { seconds: 19, bounceLb: 100 });
  for (const weightLb of range(100).map((index) => (index % 2 === 0 ? 1000 : 3000))) {
    cart.scale.setWeight(weightLb);
    await advanceTime(500);
  }
  expect(cart.getPrompts()).toMatchObject([{ weightLb: expect.closeTo(28_000, -3), isPartial: false }]);
});
