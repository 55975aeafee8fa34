import { act } from '@testing-library/react-native';

import { pairTestScale, SETTLE_MS } from '../scale';
import { advanceTime } from './interactions';
import { renderApp } from './render-app';

/** Opens the Cart screen with FakeScale connected and stable at weightLb. */
export async function renderConnectedCart({ weightLb = 30_000, role = 'record', ...appOptions } = {}) {
  const app = await renderApp(appOptions);
  const scale = app.services.scaleLink;

  async function settleAt(nextWeightLb) {
    scale.setWeight(nextWeightLb);
    await advanceTime(SETTLE_MS);
  }

  scale.setWeight(weightLb);
  await act(() => pairTestScale(app.runtime, { role }));
  await settleAt(weightLb);
  return { ...app, scale, settleAt };
}
