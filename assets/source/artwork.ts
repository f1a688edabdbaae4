/** The stamp is centred on the origin. Angles are in turns, clockwise from the top. */
const STAMP_RADIUS = 100;
const SCALLOP_COUNT = 16;
/** Sunday to Saturday. */
const WEEKDAY_COLORS = [
  '#FF6B6B',
  '#FF9A3D',
  '#FFC91F',
  '#2FC87A',
  '#42A5FF',
  '#7678FA',
  '#C774F2',
];

function formatPoint(radius: number, turns: number): string {
  const radians = turns * 2 * Math.PI;
  return `${(radius * Math.sin(radians)).toFixed(3)} ${(-radius * Math.cos(radians)).toFixed(3)}`;
}

/** Each scallop is a wide convex curve that peaks at STAMP_RADIUS, then a narrow concave one. */
function buildOutlinePath(): string {
  const inflectionRadius = 94.6;
  const inflectionOffset = 0.34;
  const formatOutlinePoint = (radius: number, scallops: number): string =>
    formatPoint(radius, scallops / SCALLOP_COUNT);
  const curves = Array.from(
    { length: SCALLOP_COUNT },
    (_, index) => `
      Q ${formatOutlinePoint(106.2, index)}
        ${formatOutlinePoint(inflectionRadius, index + inflectionOffset)}
      Q ${formatOutlinePoint(90, index + 0.5)}
        ${formatOutlinePoint(inflectionRadius, index + 1 - inflectionOffset)}`,
  );
  return `M ${formatOutlinePoint(inflectionRadius, -inflectionOffset)} ${curves.join('')} Z`;
}

/** One arc per weekday. The round caps are drawn last, so each overlaps the following arc. */
function drawRim(): string {
  const radius = 84;
  const formatArcEnd = (index: number): string =>
    formatPoint(radius, (index + 0.22) / WEEKDAY_COLORS.length);
  const arcs = WEEKDAY_COLORS.map(
    (color, index) => `<path stroke="${color}"
      d="M ${formatArcEnd(index - 1)} A ${radius} ${radius} 0 0 1 ${formatArcEnd(index)}"/>`,
  );
  const caps = WEEKDAY_COLORS.map(
    (color, index) =>
      `<path stroke="${color}" stroke-linecap="round" d="M ${formatArcEnd(index)} Z"/>`,
  );
  return `
    <clipPath id="outline"><path d="${buildOutlinePath()}"/></clipPath>
    <g clip-path="url(#outline)" fill="none" stroke-width="42">${[...arcs, ...caps].join('')}</g>`;
}

function drawCheckMark(color: string): string {
  return `<path d="M -30 4 L -9 24 L 30 -21" fill="none" stroke="${color}"
    stroke-width="19" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawStamp(): string {
  return `
    ${drawRim()}
    <circle r="70" fill="#FFFFFF"/>
    <circle r="62" fill="#EEF2FF"/>
    ${drawCheckMark('#4F46E5')}`;
}

/** White on transparent: Android reads only the alpha channel. The ring is illegible at 24 dp. */
export function drawMonochromeStamp({ hasRing }: { hasRing: boolean }): string {
  return `
    <mask id="cutout">
      <circle r="${STAMP_RADIUS * 2}" fill="#FFFFFF"/>
      ${hasRing ? '<circle r="68" fill="none" stroke="#000000" stroke-width="8"/>' : ''}
      <g transform="scale(${hasRing ? 1 : 1.3})">${drawCheckMark('#000000')}</g>
    </mask>
    <path d="${buildOutlinePath()}" fill="#FFFFFF" mask="url(#cutout)"/>`;
}

export function drawBackground(): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#37319B"/>
      <stop offset="1" stop-color="#1C1954"/>
    </linearGradient>
    <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`;
}

/** Returns a square SVG document. `stampRatio` is the stamp's diameter divided by the side. */
export function buildSvg(layers: string[], stampRatio: number): string {
  const halfSide = STAMP_RADIUS / stampRatio;
  const viewBox = [-halfSide, -halfSide, halfSide * 2, halfSide * 2].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>`;
}
