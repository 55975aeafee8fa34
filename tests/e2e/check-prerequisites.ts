// Runs first in `npm test`, so that a missing program is reported once and before the slow suites.
import { exitWithError } from '../../server/src/exit-with-error';
import { checkPrerequisites } from './support/prerequisites';

checkPrerequisites().catch(exitWithError);
