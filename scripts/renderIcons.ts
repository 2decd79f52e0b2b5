import { cp, readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const ASSETS_DIRECTORY = 'src/assets';

/** Android masks an adaptive icon to a circle of 61% of its size. */
const ICONS = [
  { name: 'icon', logoSize: '76%', background: '#0a6fe0', arc: '#ffffff', mast: '#ffffff' },
  { name: 'adaptive-icon', logoSize: '56%', background: 'transparent', arc: '#ffffff', mast: '#ffffff' },
  { name: 'monochrome-icon', logoSize: '56%', background: 'transparent', arc: '#000000', mast: '#000000' },
  { name: 'splash-light', logoSize: '100%', background: 'transparent', arc: '#0a6fe0', mast: '#18181b' },
  { name: 'splash-dark', logoSize: '100%', background: 'transparent', arc: '#4da3ff', mast: '#fafafa' },
];

async function renderIcons() {
  const logo = await readFile(`${ASSETS_DIRECTORY}/logo.svg`, 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { name, logoSize, background, arc, mast } of ICONS) {
    const bodyStyle = `margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; --arc: ${arc}; --mast: ${mast}`;
    await page.setContent(`<body style="${bodyStyle}"><div style="width: ${logoSize}">${logo}</div></body>`);
    await page.screenshot({ path: `${ASSETS_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
  await cp(`${ASSETS_DIRECTORY}/icon.png`, 'dev/public/favicon.ico');
}

void renderIcons();
