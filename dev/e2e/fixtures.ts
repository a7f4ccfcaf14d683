import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the page throws or sends a request that leaves localhost. */
export const test = baseTest.extend({
  guardPage: [
    async ({ context, page }, runTest) => {
      const externalUrls = [];
      const pageErrors = [];
      await context.route(
        (url) => url.hostname !== 'localhost',
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await runTest();
      expect(externalUrls, 'requests that left localhost').toEqual([]);
      expect(pageErrors, 'uncaught errors').toEqual([]);
    },
    { auto: true },
  ],
});
