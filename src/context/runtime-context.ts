import type { AppRuntime } from '@/runtime/app-runtime';
import type { Services } from '@/services/services';

import { createRequiredContext } from './required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');
