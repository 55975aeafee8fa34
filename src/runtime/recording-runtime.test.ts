import { HOUR_MS } from '@cartload/domain/durations';

import { advanceTime, startTestCart } from '../../tests/support/recording';

describe.each([HOUR_MS, -HOUR_MS])('a clock change of %i ms', (offsetMs) => {
  test.each([1, 14, 29])('at second %i of a 28 s unload leaves one record or one prompt', async (changeSecond) => {
    const cart = await startTestCart();
    // FakeScale.unload would follow the clock.
    for (let elapsedMs = 0; elapsedMs <= 40_000; elapsedMs += 200) {
      if (elapsedMs === changeSecond * 1000) jest.setSystemTime(Date.now() + offsetMs);
      cart.scale.setWeight(Math.max(30_000 - elapsedMs, 2000));
      await advanceTime(200);
    }
    expect([...(await cart.listUnloads()), ...cart.getPrompts()]).toMatchObject([{ weightLb: 28_000 }]);
  });
});

test('a prompt that returns with a restored database does not add its unload twice', async () => {
  const cart = await startTestCart();
  await cart.reconnectAt(2000);
  const recoveryPrompts = cart.getPrompts();
  cart.recorder.acceptRecoveryPrompt(recoveryPrompts[0].id, 28_000);
  await advanceTime(0);

  cart.recorder.state.setState({ recoveryPrompts });
  cart.recorder.acceptRecoveryPrompt(recoveryPrompts[0].id, 28_000);
  expect(await cart.listUnloads()).toHaveLength(1);
});
