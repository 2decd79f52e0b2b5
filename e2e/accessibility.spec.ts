import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';

/** Each entry is the taps from the previous screen to the next one to check. */
const ROUTE: (string | RegExp)[][] = [
  [],
  ['Quick Measure'],
  ['Save'],
  ['Close', 'Back', 'Sound'],
  ...['Light', 'Vibration', 'Level', 'Barometer', 'NFC'].map((toolName) => ['Back', toolName]),
  ['Back', 'Continue survey'],
  ['Show the result'],
  ['Compare'],
  ['Export'],
  ['Back', 'Back', 'Back', /^Roof/],
  [/^Signal.*Excellent/],
  ['Back', 'Back', 'See all'],
];

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds nothing serious on the main screens in the ${colorScheme} theme`, async ({ page, app }) => {
    test.slow();
    const violations: string[] = [];

    async function checkScreen() {
      await expect(page.getByText('Waiting for a reading')).toBeHidden();
      const results = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const seriousViolations = results.violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      violations.push(...seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html ?? ''}`));
    }

    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await app.openScenario('demo-open-survey');
    for (const controlNames of ROUTE) {
      for (const name of controlNames) await app.tapControl(name);
      await checkScreen();
    }
    for (const tabName of ['Records', 'Settings']) {
      await app.tapControl(tabName, 'tab');
      await checkScreen();
    }
    expect(violations).toEqual([]);
  });
}
