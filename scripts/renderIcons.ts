// Draws the app icon, the Android adaptive icon and the splash images into assets/.
import { chromium } from '@playwright/test';
import { THEME_COLORS } from '@/constants/theme';
import { findChromium } from './findChromium';

const SIZE_PX = 1024;
const { light, dark } = THEME_COLORS;

interface IconVariant {
  background: string;
  trackColor: string;
  repairColor: string;
  scale: number;
}

const ON_BLUE = { trackColor: light.onPrimary, repairColor: dark.noticeText };
const ON_DARK = { trackColor: dark.accent, repairColor: dark.noticeText };
/** Android masks an adaptive icon, and a splash image, to the central two thirds. */
const MASKED = { background: 'transparent', scale: 0.68 };

const VARIANTS_BY_FILE_NAME: Record<string, IconVariant> = {
  'icon.png': { ...ON_BLUE, background: light.primary, scale: 1 },
  'icon-dark.png': { ...ON_DARK, background: dark.surface, scale: 1 },
  'adaptive-icon.png': { ...ON_BLUE, ...MASKED },
  'splash.png': { trackColor: light.primary, repairColor: dark.time, ...MASKED },
  'splash-dark.png': { ...ON_DARK, ...MASKED },
};

/** One lap of a running track, whose missing part is filled in with route points. */
function buildIconHtml({ background, trackColor, repairColor, scale }: IconVariant): string {
  const points = [-112, 0, 112].map((x) => `<circle cx="${x}" cy="-205" r="40" />`).join('');
  return `<body style="margin: 0; background: ${background}">
    <svg viewBox="-512 -512 1024 1024" style="display: block">
      <g transform="scale(${scale}) rotate(-38)" stroke-linecap="round">
        <path d="M222 -192A205 205 0 0 1 150 205H-150A205 205 0 0 1 -222 -192" fill="none" stroke="${trackColor}" stroke-width="84" />
        <path d="M-130 0H130" stroke="${trackColor}" stroke-width="120" opacity="0.28" />
        <g fill="${repairColor}">${points}</g>
      </g>
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, variant] of Object.entries(VARIANTS_BY_FILE_NAME)) {
    await page.setContent(buildIconHtml(variant));
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
