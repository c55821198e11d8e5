import { createDataUri } from '../fakes/exportPreview/dataUri';

/** The farthest first. Each is the top edge of a ridge across the picture. */
const RIDGE_PATHS = [
  'M0 860L170 700L300 790L520 520L660 690L790 610L1000 820L1200 700',
  'M0 980L240 850L430 960L700 800L930 970L1200 880',
  'M0 1150L330 1020L640 1160L900 1070L1200 1190',
];

function encodeSvg(text: string): string {
  return createDataUri('image/svg+xml', [new TextEncoder().encode(text)]);
}

function drawMountains([topColor, horizonColor]: string[], ridgeColors: string[]): string {
  const ridges = RIDGE_PATHS.map(
    (path, index) => `<path d="${path}V1600H0Z" fill="${ridgeColors[index]}"/>`,
  );
  return encodeSvg(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <linearGradient id="sky" x2="0" y2="0.55">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${horizonColor}"/>
    </linearGradient>
    <rect width="1200" height="1600" fill="url(#sky)"/>
    <circle cx="330" cy="690" r="90" fill="#fff7e0" opacity="0.9"/>
    ${ridges.join('')}
  </svg>`);
}

/** Each function returns a data URI. The snow is the brightest background that a card can get. */
export const SAMPLE_PHOTOS: Record<string, () => string> = {
  'Mountains at dusk': () =>
    drawMountains(['#5b7cc9', '#fdb88a'], ['#7a6fa3', '#4b5487', '#27305a']),
  'Mountains in snow': () =>
    drawMountains(['#e3f1ff', '#ffffff'], ['#cfdcec', '#e8eff8', '#ffffff']),
  'Damaged photo': () => encodeSvg('<svg'),
};
