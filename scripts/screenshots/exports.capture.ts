import { mkdir, writeFile } from 'node:fs/promises';
import { uniqBy } from 'es-toolkit';
import JSZip from 'jszip';
import { test } from './fixtures';

for (const scenario of ['demo', 'extremes'] as const) {
  test(`report and images of ${scenario}`, async ({ app, camera }) => {
    test.slow();
    await camera.openScenario(scenario);
    await camera.tapLabel('common.tabs.records', 'tab');
    await camera.tapLabel('export.title');
    await camera.tapLabel('export.formats.zip.title', 'radio');
    const [file] = await Promise.all([
      app.tapToShare(camera.t('export.action', { formatName: 'ZIP' })),
      camera.captureReport(`report--${scenario}`),
    ]);

    // An image's name starts with its tool.
    const images = uniqBy(
      (await JSZip.loadAsync(file.bytes)).file(/\.png$/).reverse(),
      ({ name }) => name.split('_')[0],
    );
    await mkdir(`${camera.outputDirectory}/images`, { recursive: true });
    for (const [index, image] of images.entries()) {
      await writeFile(
        `${camera.outputDirectory}/images/${scenario}-${index}.png`,
        await image.async('uint8array'),
      );
    }
  });
}

test('comparison report', async ({ app, camera }) => {
  test.slow();
  await camera.openScenario('demo');
  await camera.tapLabel('home.surveys.title');
  await app.tapControl(/^After install/);
  await camera.tapLabel('surveys.compare');
  await camera.tapLabel('export.title');
  await camera.fillField('export.customer', 'Harbour Estates');
  await camera.fillField('export.preparedBy', 'Field team 2');
  await Promise.all([
    camera.captureReport('report--comparison'),
    app.tapToShare(camera.t('export.action', { formatName: 'PDF' })),
  ]);
});
