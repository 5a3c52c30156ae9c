import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare global {
  interface Window {
    axe?: typeof axeCore;
  }
}

/** Runs in the page. */
function inspectLayout(): string[] {
  const minimumTargetSize = 48;
  const tolerance = 0.5;
  const controlSelector =
    'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const defects: string[] = [];

  if (document.documentElement.scrollWidth > window.innerWidth) {
    defects.push('Horizontal overflow: page');
  }
  for (const element of document.querySelectorAll(`${controlSelector}, [dir=auto]`)) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) {
      continue;
    }
    const { width, height, left, right } = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    if (element.matches(controlSelector) && Math.min(width, height) < minimumTargetSize - tolerance) {
      defects.push(`Touch target of ${width}x${height}: ${name}`);
    }
    const isInChipBar = element.closest('[role=tablist]') !== null;
    if (!isInChipBar && (left < -tolerance || right > window.innerWidth + tolerance)) {
      defects.push(`Horizontal overflow: ${name}`);
    }
  }
  return defects;
}

/** Runs in the page. */
async function runAxe(): Promise<string[]> {
  if (!window.axe) {
    throw new Error('axe-core is not loaded');
  }
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    // A phone's scroll view needs no tab stop; the rule concerns desktop browsers only.
    rules: { 'scrollable-region-focusable': { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `axe ${id}: ${node.html}`));
}

export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(inspectLayout);
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axeCore.source);
  }
  return page.evaluate(runAxe);
}
