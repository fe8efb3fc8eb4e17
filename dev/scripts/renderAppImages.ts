import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../automation/findChromium';

interface AppImage {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** SVG elements in a 1024 × 1024 view box. */
  content: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const MASCOT_SVG = readFileSync(path.join(ASSET_DIRECTORY, 'mascot.svg'), 'utf8');
const ICON_SVG = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
const ICON_BACKGROUND = `<radialGradient id="background" cx=".5" cy=".1" r="1">
  <stop stop-color="#3DA077"/><stop offset="1" stop-color="#1B543E"/></radialGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;
/** Fits the adaptive icon's safe zone, a circle of 66/108 of its width. */
const ADAPTIVE_ICON_SVG = scaleFromCenter(ICON_SVG, 0.6);

function scaleFromCenter(svg: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${svg}</g>`;
}

/** Android uses only the alpha channel of a themed icon or a notification icon. */
function drawSilhouette(svg: string): string {
  return `<style>
      mask * { filter: none } mask .detail { display: none }
      mask :not([fill="none"]) { fill: white } mask [stroke] { stroke: white }
      mask .cutout { fill: black } mask .cutout-line { stroke: black }
      mask .outlined { stroke: black; stroke-width: 36; paint-order: stroke }
    </style>
    <mask id="silhouette">${svg}</mask>
    <rect width="1024" height="1024" fill="white" mask="url(#silhouette)"/>`;
}

const APP_IMAGES: AppImage[] = [
  { fileName: 'icon.png', size: 1024, content: ICON_BACKGROUND + ICON_SVG },
  { fileName: 'icon-dark.png', size: 1024, content: ICON_SVG },
  { fileName: 'adaptive-icon-background.png', size: 432, content: ICON_BACKGROUND },
  { fileName: 'adaptive-icon-foreground.png', size: 432, content: ADAPTIVE_ICON_SVG },
  {
    fileName: 'adaptive-icon-monochrome.png',
    size: 432,
    content: drawSilhouette(ADAPTIVE_ICON_SVG),
  },
  {
    fileName: 'notification-icon.png',
    size: 96,
    content: drawSilhouette(scaleFromCenter(ICON_SVG, 1.1)),
  },
  { fileName: 'splash.png', size: 1024, content: MASCOT_SVG },
];

async function renderAppImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, content } of APP_IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 1024 1024">${content}</svg>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderAppImages();
