import { expect, test as base } from '@playwright/test';

import { Phone } from './phone';

export { expect };

export const test = base.extend({
  async newPhone({ browser }, provide) {
    const phones = [];
    await provide(async (options) => phones[phones.push(await Phone.open(browser, options)) - 1]);
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },
  /** Signed up, on Home, with a gauge connected. */
  async phone({ newPhone }, provide) {
    const phone = await (await newPhone()).signUp();
    await phone.connect();
    await provide(phone);
  },
});
