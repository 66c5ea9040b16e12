import { chromium } from '@playwright/test';
import { PALETTES } from '../constants/palette';
import { launchOptions } from './chromium';

const { strong: navy, page: cream, gold, sky, action: slate, panel: white } = PALETTES.light;
const MARKED_DAY = 5;

const days = (plain: string, marked: string) =>
  Array.from({ length: 6 }, (_, day) => {
    const [x, y] = [28.5 + (day % 3) * 15.5, 45 + Math.floor(day / 3) * 15.5];
    return day === MARKED_DAY
      ? `<circle cx="${x + 6}" cy="${y + 6}" r="7.5" fill="${marked}"/>`
      : `<rect x="${x + 1}" y="${y + 1}" width="10" height="10" rx="3" fill="${plain}"/>`;
  }).join('');

const sheet = (fill: string) => `<rect x="21" y="23" width="58" height="58" rx="11" fill="${fill}"/>`;
const rings = (stroke: string) =>
  `<path d="M36 18v11M64 18v11" stroke="${stroke}" stroke-width="5.5" stroke-linecap="round"/>`;
const scaled = (by: number, art: string) =>
  `<g transform="translate(50 50) scale(${by}) translate(-50 -49)">${art}</g>`;

const leaf = `<clipPath id="sheet">${sheet(white)}</clipPath>
  <g clip-path="url(#sheet)"><rect y="38" width="100" height="62" fill="${cream}"/><rect width="100" height="39" fill="${slate}"/></g>
  ${rings(cream)}${days(sky, gold)}`;
const stencil = `<mask id="cut">${sheet('white')}${rings('white')}${days('black', 'black')}<rect y="37" width="100" height="2.5"/></mask>
  <rect width="100" height="100" fill="${white}" mask="url(#cut)"/>`;

const ICONS = {
  icon: [1024, `<rect width="100" height="100" fill="${navy}"/>${scaled(1, leaf)}`],
  'adaptive-icon': [1024, scaled(0.68, leaf)],
  'monochrome-icon': [1024, scaled(0.68, stencil)],
  'notification-icon': [96, scaled(1.35, stencil)],
  'splash-icon': [512, `<rect width="100" height="100" rx="24" fill="${navy}"/>${scaled(1, leaf)}`],
} as const;

async function drawIcons() {
  const browser = await chromium.launch(launchOptions());
  for (const [name, [size, art]] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${art}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
