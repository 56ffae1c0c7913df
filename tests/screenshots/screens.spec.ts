import { writeFileSync } from 'node:fs';

import { expect, test } from '@/tests/support/fixtures';
import { tour } from '@/tests/support/tour';

const IN_README = { 'light-390': ['home-full', 'summary'], 'dark-390': ['live', 'trend'] };

for (const colorScheme of ['light', 'dark']) {
  for (const [width, height] of [
    [390, 844],
    [320, 568],
  ]) {
    const set = `${colorScheme}-${width}`;

    test(`pictures of every screen: ${set}`, async ({ newPhone }) => {
      const phone = await newPhone({ colorScheme, viewport: { width, height }, deviceScaleFactor: 2 });
      const taken = [];
      await tour(phone, async (name) => {
        // Sub-tabs slide into place.
        if (!name.startsWith('live')) await phone.page.waitForTimeout(500);
        const picture = await phone.page.screenshot({
          path: `.cache/screens/${set}/${String(taken.push(name)).padStart(2, '0')}-${name}.png`,
        });
        if (IN_README[set]?.includes(name)) writeFileSync(`docs/screens/${name}.png`, picture);
      });
      expect(taken).toEqual(expect.arrayContaining(IN_README[set] ?? []));
    });
  }
}
