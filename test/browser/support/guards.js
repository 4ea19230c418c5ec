// The checks that apply to every browser test: console errors, outside requests and accessibility.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { LOOPBACK_HOSTS } from '../../../dev/site/defaults.js';

// react-native-circular-progress passes this attribute to the DOM, and React reports it.
const TRANSFORM_ORIGIN_ERROR = /Invalid DOM property.*transform-origin/s;
const SITE_ENDPOINT_PATH = /\/auth(\/register)?$/;
const FAILING_IMPACTS = ['serious', 'critical'];

function isOutsideLoopback(url) {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTS.includes(hostname);
}

// Chromium logs this itself when a post to the site fails or gets a 4xx or 5xx status.
function isSiteFailure(message) {
  return (
    message.text().startsWith('Failed to load resource') &&
    SITE_ENDPOINT_PATH.test(message.location().url)
  );
}

// Returns arrays that fill as the context's pages run.
export function watchContext(context) {
  const findings = { consoleErrors: [], siteFailures: [], outsideRequests: [] };

  function recordRequest(request) {
    if (isOutsideLoopback(request.url())) findings.outsideRequests.push(request.url());
  }

  context.on('console', (message) => {
    if (message.type() !== 'error' || TRANSFORM_ORIGIN_ERROR.test(message.text())) return;
    const errors = isSiteFailure(message) ? findings.siteFailures : findings.consoleErrors;
    errors.push(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (webError) => findings.consoleErrors.push(webError.error().stack));
  context.on('request', recordRequest);
  context.on('page', (page) => page.on('websocket', recordRequest));
  return findings;
}

export async function findViolations(page) {
  // Legacy mode runs axe in the page itself. The default opens a second page for every scan.
  const builder = new AxeBuilder({ page }).setLegacyMode(page.frames().length === 1);
  const { violations } = await builder.options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

// Polls, because text has too little contrast while it fades in or out.
export async function expectAccessible(page) {
  await expect
    .poll(() => findViolations(page), { message: 'serious or critical axe violations' })
    .toEqual([]);
}
