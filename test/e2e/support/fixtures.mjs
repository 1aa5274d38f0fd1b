import { test as baseTest, expect } from '@playwright/test';

import { fillField, pressButton } from './steps.mjs';
import { createTestOrganization, TEST_PASSWORD } from './testData.mjs';

const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 51.38742, longitude: 0.54318, accuracy: 4 },
};

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  organization: async ({}, provide) => provide(await createTestOrganization()),

  /**
   * `openDevice(contextOptions)` returns the page of a freshly installed app. Each device is its
   * own browser context. An uncaught error on any of them fails the test.
   */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext({ ...DEVICE_OPTIONS, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      const query = new URLSearchParams({ apiUrl: process.env.E2E_API_URL });
      await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** `openSignedInDevice(client, contextOptions)` also signs in as the API client's user. */
  openSignedInDevice: async ({ openDevice }, provide) => {
    await provide(async (client, contextOptions) => {
      const page = await openDevice(contextOptions);
      await fillField(page, 'Email', client.user.email);
      await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
      await pressButton(page, 'Sign in');
      return page;
    });
  },
});

export { expect };
