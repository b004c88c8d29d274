import { pressButton } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';

for (const [name, fontScale] of Object.entries({ settings: 1, 'settings-large-text': 2 })) {
  test(name, async ({ openApp, page, capture }) => {
    await openApp({ fontScale });
    await pressButton(page, 'Settings');
    await capture(name);
    await page
      .getByText('Buy Plus')
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(`${name}-plus`);
    await page.getByText('Version 1').scrollIntoViewIfNeeded();
    await capture(`${name}-about`);
  });
}
