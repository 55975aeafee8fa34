import { inviteCodeSchema } from './team';

test.each(['7K0M-1QXD', ' 7k0m 1qxd\n', '7KOM–IQXD', '7komlqxd'])('reads the invite code %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('7K0M1QXD');
});

test('states the length of an invite code when a character is missing', () => {
  expect(() => inviteCodeSchema.parse('7K0M-1QX')).toThrow('Enter the 8 letters and digits');
});
