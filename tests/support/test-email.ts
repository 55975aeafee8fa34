import { randomUUID } from 'node:crypto';

/** A new user, so that tests can share one server. */
export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}
