import { test as base, expect } from '@playwright/test';

import { driver } from '../support/driver.mjs';

export { expect };
export { PHONE_ON_ITS_SIDE, SMALL_PHONE, TABLET } from '../support/driver.mjs';

/** Coop door follows its schedule, so at the real time of day it could move in the middle of a test. */
const NOON = new Date(2027, 0, 6, 12);

/** Every test also checks that the page threw nothing and asked for nothing but its own files. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const url = process.env.DEMO_URL;
    const trouble = [];
    page.on('pageerror', (error) => trouble.push(error.message));
    page.on(
      'request',
      (request) => request.url().startsWith(url) || /^data:/.test(request.url()) || trouble.push(request.url()),
    );
    page.on(
      'response',
      (response) => response.status() < 400 || trouble.push(`${response.status()} ${response.url()}`),
    );
    page.on('websocket', (socket) => trouble.push(socket.url()));
    await page.clock.install({ time: NOON });
    await provide(driver(page, url));
    expect(trouble).toEqual([]);
  },
});
