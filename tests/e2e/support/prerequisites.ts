import { createTestDatabase } from '../../support/server-database';
import { findChromium } from './chromium';

/** Rejects with setup instructions when Chromium or PostgreSQL is missing. */
export async function checkPrerequisites(): Promise<void> {
  findChromium();
  const database = await createTestDatabase();
  await database.drop();
}
