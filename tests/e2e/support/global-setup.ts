import { checkPrerequisites } from './prerequisites';
import { buildWebExports } from './web-exports';

export default async function setUpSuite(): Promise<void> {
  await checkPrerequisites();
  await buildWebExports();
}
