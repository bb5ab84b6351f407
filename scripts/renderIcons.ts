import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';

import { COLORS } from '@/constants/theme';

import { getChromiumLaunchOptions } from './chromium';

interface IconSpecification {
  fileName: string;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  /** An opaque image is written with no alpha channel, as the App Store requires. */
  isOpaque?: boolean;
  /** Android tints a monochrome icon and reads only its alpha channel. */
  isMonochrome?: boolean;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE = 1024;
/** Launchers show the central 72 dp of 108, and only a circle of 66 dp is never masked. */
const ADAPTIVE_MARK_SCALE = 0.46;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', markScale: 0.68, isOpaque: true },
  { fileName: 'adaptive-icon.png', markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'monochrome-icon.png', markScale: ADAPTIVE_MARK_SCALE, isMonochrome: true },
  { fileName: 'splash-icon.png', markScale: 1 },
];

async function renderIcon(page: Page, icon: IconSpecification): Promise<void> {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  await page.setContent(`<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; }
    svg { width: ${icon.markScale * IMAGE_SIZE}px; }
    ${icon.isOpaque ? `html { background: ${COLORS.background}; }` : ''}
    ${icon.isMonochrome ? `polygon { fill: ${COLORS.primary}; }` : ''}
  </style>${markSvg}`);
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, icon.fileName),
    omitBackground: !icon.isOpaque,
  });
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE },
    });
    for (const icon of ICONS) {
      await renderIcon(page, icon);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
