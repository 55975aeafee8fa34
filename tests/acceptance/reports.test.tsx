import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { strFromU8, unzipSync } from 'fflate';
import { Share } from 'react-native';

import { getDocumentText, getOctoberTime, insertCornLoads, insertFieldAndSeason } from '../support/reports';
import { advanceTime, chooseOption, enterText, pressButton } from '../support/screens/interactions';
import { assumePlan, renderApp } from '../support/screens/render-app';
import { signInAs, workerServer } from '../support/screens/worker-server';
import { grantLicenses } from '../support/sync-server';
import { createTestEmail } from '../support/test-email';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Chicago' }] }));

async function seedHarvest(scope) {
  await insertFieldAndSeason(scope, { id: 'north' }, { acres: 5, landlordName: 'Anna Berg', landlordSharePct: 50 });
  await insertFieldAndSeason(scope, { id: 'south', name: 'South 40' }, {});
  await insertCornLoads(scope, [
    { id: 'load', loadNumber: 312, moisturePct: 15 },
    { moisturePct: 32 },
    { fieldId: 'south', cropId: 'crop-soybeans', weightLb: 34_000, recordedAt: getOctoberTime(13, 9) },
  ]);
}

function renderReports(options = {}) {
  return renderApp({ initialUrl: '/reports', prepareRuntime: assumePlan('pro'), seed: seedHarvest, ...options });
}

describe('Reports', () => {
  test.each(['/reports', '/reports/landlords', '/reports/insurance'])('locks %s without Pro', async (initialUrl) => {
    await renderReports({ initialUrl, prepareRuntime: assumePlan('free') });
    expect(await screen.findByText('Reports need Pro')).toBeOnTheScreen();
  });

  test('shows the total, the average load and the loads per hour', async () => {
    await renderReports();
    expect(await screen.findByText('90,000 lb')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average load: 30,000 lb')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loads per hour: 1.5')).toBeOnTheScreen();
  });

  test.each(['/reports', '/totals'])('shows the same crop and field figures on %s', async (initialUrl) => {
    await renderReports({ initialUrl });
    expect(await screen.findByText('2 loads · 180 dry bu/ac')).toBeOnTheScreen();
    expect(screen.getByText(/^900 dry bu\s23.5% moisture/)).toBeOnTheScreen();
  });

  test('limits the figures to the chosen dates', async () => {
    await renderReports();
    await chooseOption('Dates');
    await pressButton(/Yesterday/);
    expect(await screen.findByText('1 load · 1 day · 1 hour with unloading')).toBeOnTheScreen();
  });

  test('shows no yield for part of a season', async () => {
    await renderReports();
    await chooseOption('Today');
    expect(await screen.findByText('Choose Season to see yields')).toBeOnTheScreen();
    expect(screen.queryByText(/bu\/ac/)).toBeNull();
  });

  test('says how many fields have no yield', async () => {
    await renderReports();
    expect(await screen.findByText('No yield for 1 field')).toBeOnTheScreen();
  });

  test('marks the hour with the most loads', async () => {
    const loads = [9, 13, 13].map((hour) => ({ recordedAt: new Date(2026, 9, 14, hour).toISOString() }));
    await renderReports({ seed: (scope) => insertCornLoads(scope, loads) });
    expect(await screen.findByText('Busiest hour')).toBeOnTheScreen();
    expect(screen.getByText('1 PM to 2 PM')).toBeOnTheScreen();
  });

  test('shows the figures of a touched bar', async () => {
    await renderReports();
    const chart = await screen.findByLabelText(/^Harvest per day/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 60 } });
    expect(screen.getByText('Yesterday · 1 load')).toBeOnTheScreen();
  });

  test('replaces the empty state when the first load is recorded', async () => {
    const { write } = await renderReports({ seed: undefined });
    await screen.findByText('No loads this season');
    await write((scope) => insertCornLoads(scope, [{}]));
    expect(await screen.findByLabelText('Average load: 28,000 lb')).toBeOnTheScreen();
  });
});

describe('exports', () => {
  async function exportFile(rowName) {
    const { services } = await renderReports();
    await pressButton(rowName);
    await advanceTime(100);
    return services.files.sharedFiles[0];
  }

  test('shares the report as CSV', async () => {
    expect(await exportFile(/Export CSV/)).toMatchObject({
      name: 'cartload-report-2026.csv',
      content: expect.stringContaining('Field,North 80,2,56000'),
    });
  });

  test('shares the season as ISOXML', async () => {
    const { content } = await exportFile(/Export ISOXML/);
    expect(strFromU8(unzipSync(content)['TASKDATA/TASKDATA.XML'])).toContain('B="2026 Corn, North 80"');
  });

  test('shares the season as ADAPT', async () => {
    const { content } = await exportFile(/Export ADAPT/);
    expect(JSON.parse(content).documents.workRecords).toHaveLength(2);
  });

  test('says when a file could not be shared', async () => {
    const { services } = await renderReports();
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('Disk full'));
    await pressButton(/Export CSV/);
    expect(await screen.findByText('The file could not be exported. Try again.')).toBeOnTheScreen();
  });
});

describe('documents', () => {
  test('shares the statement of the chosen landlord', async () => {
    const { services } = await renderReports();
    await pressButton(/Landlord statements/);
    await pressButton(/Anna Berg/);
    expect(getDocumentText(services.files.sharedPdfs[0])).toContain('Anna Berg Corn share 450.0');
  });

  test('shares the insurance record of the chosen crop', async () => {
    const { services } = await renderReports();
    await pressButton(/Crop insurance record/);
    await pressButton(/Soybeans/);
    expect(getDocumentText(services.files.sharedPdfs[0]).match(/\w+ total/g)).toEqual(['Soybeans total']);
  });
});

describe('the load ticket', () => {
  test('is shared from the load screen', async () => {
    const { services } = await renderReports({ initialUrl: '/transactions/load' });
    await pressButton('Load ticket');
    expect(services.files.sharedPdfs).toMatchObject([{ fileName: 'load-ticket-312-2026-10-14.pdf' }]);
  });

  test('is disabled while the load has unsaved changes', async () => {
    await renderReports({ initialUrl: '/transactions/load' });
    await enterText('Notes', 'Topped off');
    expect(screen.getByRole('button', { name: 'Load ticket' })).toBeDisabled();
  });

  test('leads to the plans without Pro', async () => {
    const { getPathname } = await renderReports({
      initialUrl: '/transactions/load',
      prepareRuntime: assumePlan('free'),
    });
    await pressButton('Load ticket (Pro)');
    expect(getPathname()).toBe('/upgrade');
  });
});

describe('the CSV link in Settings', () => {
  let email;

  beforeEach(async () => {
    email = createTestEmail();
    await grantLicenses(workerServer, email, 1);
  });

  function renderSettings() {
    return renderApp({ initialUrl: '/settings', ...signInAs(email) });
  }

  async function findLink() {
    return (await screen.findByText(/transactions\.csv\?key=/)).props.children;
  }

  async function createLink() {
    await renderSettings();
    await pressButton(/Create a CSV link/);
    return findLink();
  }

  async function getStatusCode(url) {
    return (await workerServer.inject({ url })).statusCode;
  }

  test('reads the transactions in the time zone of the device', async () => {
    const link = await createLink();
    expect(link).toContain('timeZone=America%2FChicago');
    expect(await getStatusCode(link)).toBe(200);
  });

  test('is copied to the clipboard', async () => {
    const link = await createLink();
    await pressButton('Copy link');
    expect(setStringAsync).toHaveBeenLastCalledWith(link);
  });

  test('is passed to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const link = await createLink();
    await pressButton('Share link');
    expect(share).toHaveBeenLastCalledWith({ message: link });
  });

  test('stops working and leaves the screen when it is revoked', async () => {
    const link = await createLink();
    await pressButton(/Revoke link/);
    await pressButton('Revoke');
    expect(await getStatusCode(link)).toBe(401);
    expect(screen.queryByText(link)).toBeNull();
  });

  test('stops working when a new link replaces it', async () => {
    const link = await createLink();
    await pressButton(/Replace link/);
    await pressButton('Replace');
    expect([await getStatusCode(link), await getStatusCode(await findLink())]).toEqual([401, 200]);
  });

  test('can be revoked after Pro has ended', async () => {
    const link = await createLink();
    await grantLicenses(workerServer, email, 0);
    await renderSettings();
    await pressButton(/Revoke link/);
    await pressButton('Revoke');
    expect(await getStatusCode(link)).toBe(401);
  });

  test('says when it could not be created offline', async () => {
    const { services } = await renderSettings();
    await screen.findByText('Create a CSV link');
    await act(async () => services.network.setOnline(false));
    await pressButton(/Create a CSV link/);
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('leads to the plans without Pro', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/settings' });
    await pressButton(/CSV link/);
    expect(getPathname()).toBe('/upgrade');
  });
});
