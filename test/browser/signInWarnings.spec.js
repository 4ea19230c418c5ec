// What Sign-in confirm tells a user so that they are hard to trick.
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../constants/timings.js';
import { SIGN_IN_CODE } from './support/AppDriver.js';
import { expect, test } from './support/fixtures.js';
import { TEST_ACCOUNT } from './support/seedVault.js';

const CLOCK_HINT = /clock is \d+ seconds off the site’s/;

test.use({ vault: { accounts: [TEST_ACCOUNT] } });

const scanAddress = (app, url) =>
  app.scanCode(`qrauth:signin?url=${encodeURIComponent(url)}&sid=s1`);

async function sendSignIn(app) {
  await app.scanCode(SIGN_IN_CODE);
  await app.getButton('Send').click();
}

async function completeSignIn(app) {
  await sendSignIn(app);
  await app.getButton('Done').click();
}

test('the host comes first, then the question, then the account', async ({ app, page }) => {
  await app.scanCode(SIGN_IN_CODE);

  const host = await app.getHeading('example.test').boundingBox();
  const question = await app.getText(/^Did you open this site’s sign-in page/).boundingBox();
  const account = await page.getByRole('radio').boundingBox();

  expect(host.y).toBeLessThan(question.y);
  expect(question.y).toBeLessThan(account.y);
});

test('Cancel is beside Send and at least as large', async ({ app }) => {
  await app.scanCode(SIGN_IN_CODE);

  const send = await app.getButton('Send').boundingBox();
  const cancel = await app.getButton('Cancel').boundingBox();

  expect(cancel).toMatchObject({ y: send.y, height: send.height });
  expect(cancel.width).toBeGreaterThanOrEqual(send.width);
});

test('Confirm says when the account was last used', async ({ app, clock }) => {
  await completeSignIn(app);
  await clock.advance(3 * DAY_MS);

  await app.openScanner();

  await expect(app.getText(/Last used 3 days ago/)).toBeVisible();
});

test.describe('with an account for two hosts', () => {
  test.use({ vault: { accounts: [{ ...TEST_ACCOUNT, otherHosts: ['partner.test'] }] } });

  for (const [host, expectedText] of [
    ['example.test', /Last used/],
    ['partner.test', /Not used here before/],
  ]) {
    test(`after a sign-in at example.test, ${host} shows ${expectedText}`, async ({ app }) => {
      await completeSignIn(app);

      await scanAddress(app, `https://${host}/auth`);

      await expect(app.getText(expectedText)).toBeVisible();
    });
  }
});

for (const host of ['ex\u0430mple.test', 'exampl.test', 'example.test.evil.test']) {
  test(`the look-alike host ${host} gets a warning and no account`, async ({ app, page }) => {
    await scanAddress(app, `https://${host}/auth`);

    await expect(app.getText('This is not example.test')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(0);
    await expect(app.getButton('Send')).toBeDisabled();
  });
}

test('an unrelated host gets no look-alike warning', async ({ app }) => {
  await scanAddress(app, 'https://library.test/auth');

  await expect(app.getText('You have no account saved for this host.')).toBeVisible();
  await expect(app.getText(/^This is not/)).toBeHidden();
});

for (const [url, warning] of [
  ['https://example.test/comments', 'This code points to a different page'],
  ['https://example.test:8443/auth', 'This code points to a different port'],
]) {
  test(`after a sign-in, ${url} is named as a change of endpoint`, async ({ app }) => {
    await completeSignIn(app);

    await scanAddress(app, url);

    await expect(app.getText(warning)).toBeVisible();
  });
}

// context.clock is the phone's alone, while the `clock` fixture also moves the site's.
test('a rejection names the clock when it is five minutes fast', async ({ app, context, site }) => {
  site.allowFailures();
  await context.clock.fastForward(5 * MINUTE_MS);

  await sendSignIn(app);

  await expect(app.getText(CLOCK_HINT)).toBeVisible();
});

test('a rejection does not name a clock that is 10 s fast', async ({ app, context }) => {
  await app.setSwitches({ site: '401' });
  await context.clock.setSystemTime(Date.now() + 10 * SECOND_MS);

  await sendSignIn(app);

  await expect(app.getText('Expired')).toBeVisible();
  await expect(app.getText(CLOCK_HINT)).toBeHidden();
});
