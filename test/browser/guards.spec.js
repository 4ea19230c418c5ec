// The guards detect what they exist to detect. Uses the plain `test`, to which no guard applies.
import { EventEmitter } from 'node:events';

import { expect, test } from '@playwright/test';

import { findViolations, watchContext } from './support/guards.js';

test('a console error is recorded', async ({ context, page }) => {
  const { consoleErrors } = watchContext(context);
  await page.evaluate(() => console.error('Sample error'));
  await expect.poll(() => consoleErrors).toEqual([expect.stringContaining('Sample error')]);
});

test('an unhandled rejection is recorded', async ({ context, page }) => {
  const { consoleErrors } = watchContext(context);
  await page.addScriptTag({ content: 'Promise.reject(new Error("Sample error"))' });
  await expect.poll(() => consoleErrors).toEqual([expect.stringContaining('Sample error')]);
});

test('only a request event for a host outside loopback is recorded', () => {
  const context = new EventEmitter();
  const { outsideRequests } = watchContext(context);
  for (const url of ['http://localhost:4000/', 'data:,', 'https://example.test/']) {
    context.emit('request', { url: () => url });
  }
  expect(outsideRequests).toEqual(['https://example.test/']);
});

test('a button without a name is an axe violation', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Sample</title><button></button></html>');
  expect(await findViolations(page)).toEqual([expect.stringContaining('button-name')]);
});
