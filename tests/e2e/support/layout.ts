import type { Page } from '@playwright/test';

/** Describes each text of the current screen that is cut off or leaves its container, and each number that wraps. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isTruncated(element: Element): boolean {
      if (getComputedStyle(element).overflow === 'visible') return false;
      return element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight;
    }

    function isOverflowing(element: Element): boolean {
      const { right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') return false;
        if (parent.clientWidth > 0 && right > parent.getBoundingClientRect().right + 1) return true;
      }
      return false;
    }

    function hasWrappedNumber(node: Text): boolean {
      return [...node.data.matchAll(/\d+(,\d{3})+/g)].some((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getClientRects().length > 1;
      });
    }

    const faults: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
      if (isTruncated(element)) faults.push(`truncated: ${node.data}`);
      if (isOverflowing(element)) faults.push(`overflowing: ${node.data}`);
      if (hasWrappedNumber(node)) faults.push(`wrapped number: ${node.data}`);
    }
    return faults;
  });
}
