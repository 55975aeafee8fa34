import { FREE_ENTITLEMENT, getCapabilities } from './plans';

const createProEntitlement = (licenseCount) => ({ tier: 'pro', licenseCount, expiresAt: '2099-01-01T00:00:00.000Z' });

test('a phone on the free plan can only edit', () => {
  expect(getCapabilities(FREE_ENTITLEMENT, 'phone')).toEqual({
    canEdit: true,
    canSyncEveryDevice: false,
    canUseProTools: false,
    canUseTeam: false,
  });
});

test('the desktop site on the free plan cannot edit', () => {
  expect(getCapabilities(FREE_ENTITLEMENT, 'desktop').canEdit).toBe(false);
});

test.each([1, 2])('Pro with a license count of %i has everything but the team', (licenseCount) => {
  expect(getCapabilities(createProEntitlement(licenseCount), 'desktop')).toEqual({
    canEdit: true,
    canSyncEveryDevice: true,
    canUseProTools: true,
    canUseTeam: false,
  });
});

test('three licenses unlock the team', () => {
  expect(getCapabilities(createProEntitlement(3), 'phone').canUseTeam).toBe(true);
});
