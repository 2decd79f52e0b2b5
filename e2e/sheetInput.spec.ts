import { expect } from '@playwright/test';
import { test } from './fixtures';

const TYPED_TEXT = 'Feeder connector corroded';

const SHEET_FIELDS = [
  { label: 'Note', openingControls: ['Save'] },
  { label: 'Search targets', openingControls: [/Unassigned/] },
  { label: 'Location', openingControls: [/Unassigned/, 'New target'] },
];

for (const { label, openingControls } of SHEET_FIELDS) {
  test(`the "${label}" field of a sheet keeps every keystroke of fast typing`, async ({ page, app }) => {
    await app.openScenario('demo');
    await app.tapControl('Quick Measure');
    for (const name of openingControls) await app.tapControl(name);
    const field = page.getByLabel(label, { exact: true });
    await field.click();

    await field.pressSequentially(TYPED_TEXT);

    await expect(field).toHaveValue(TYPED_TEXT);
  });
}
