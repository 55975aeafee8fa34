import type { PullResponse } from '@cartload/domain/api/sync';
import { ENTITY_NAMES } from '@cartload/domain/entities/registry';

import type { CycleContext } from './cycle-context';
import { hasSameHistory } from './session-manager';

const MAX_JOINED_RESPONSE_COUNT = 20;
const MAX_JOINING_DURATION_MS = 1000;

/**
 * Returns the changes after since. On a fast link it joins several responses, because each commit rewrites much of
 * every index. On a slow link it returns each one, so that an interruption wastes little.
 */
export async function downloadPage({ api, signal }: CycleContext, since: string | undefined): Promise<PullResponse> {
  const deadlineMs = Date.now() + MAX_JOINING_DURATION_MS;
  let page = await api.callRoute('pullRecords', { query: since ? { since } : {}, signal });

  for (let responseCount = 1; responseCount < MAX_JOINED_RESPONSE_COUNT; responseCount += 1) {
    if (!page.hasMore || Date.now() > deadlineMs) break;
    const nextPage = await api.callRoute('pullRecords', { query: { since: page.cursor }, signal });
    if (!hasSameHistory(page.account, nextPage.account)) break;
    page = joinPages(page, nextPage);
  }
  return page;
}

function joinPages(first: PullResponse, second: PullResponse): PullResponse {
  const entries = ENTITY_NAMES.map((name) => [name, [...(first.records[name] ?? []), ...(second.records[name] ?? [])]]);
  return { ...second, records: Object.fromEntries(entries), totalRecordCount: first.totalRecordCount };
}
