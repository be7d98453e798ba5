import { THEME_COLORS } from '../theme/theme-colors';

export type MascotExpression = 'happy' | 'cheering' | 'worried' | 'curious' | 'sleepy';

// The mascot keeps its light colors in both schemes.
const colors = THEME_COLORS.light;

function createOpenEyes(offsetX: number, offsetY: number): string {
  return [49, 71]
    .map((x) => x + offsetX)
    .map(
      (
        x,
      ) => `<ellipse cx="${x}" cy="${46 + offsetY}" rx="6" ry="8" fill="${colors.ink}" stroke="none"/>
        <circle cx="${x + 2}" cy="${43 + offsetY}" r="2.3" fill="${colors.white}" stroke="none"/>`,
    )
    .join('');
}

const FACES: Record<MascotExpression, string> = {
  happy: `${createOpenEyes(0, 0)}<path d="M47 74Q60 88 73 74" stroke-width="4"/>`,
  cheering: `<path d="M42 50Q48.5 38 55 50M65 50Q71.5 38 78 50" stroke-width="4.5"/>
    <path d="M46 71H74Q73 86 60 86Q47 86 46 71Z" fill="${colors.ink}"/>
    <path d="M53 82Q60 75 67 82Q60 87 53 82Z" fill="${colors['light-pink']}" stroke="none"/>`,
  worried: `${createOpenEyes(0, 3)}<path d="M42 39L53 35M78 39L67 35" stroke-width="3"/>
    <path d="M49 81Q60 71 71 81" stroke-width="4"/>`,
  curious: `${createOpenEyes(3, -2)}<ellipse cx="62" cy="78" rx="4" ry="4.5" fill="${colors.ink}"/>`,
  sleepy: `<path d="M42 46Q48.5 54 55 46M65 46Q71.5 54 78 46" stroke-width="4"/>
    <path d="M53 77Q60 82 67 77" stroke-width="4"/>`,
};

/** The car from the front, as SVG elements in a 120 x 120 coordinate system. */
export function createMascotShapes(expression: MascotExpression): string {
  return `<g fill="none" stroke="${colors.ink}" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M60 22V12" stroke="${colors.tire}"/>
    <circle cx="60" cy="9" r="5.5" fill="${colors.mode}"/>
    <rect x="15" y="86" width="24" height="29" rx="9" fill="${colors.tire}"/>
    <rect x="81" y="86" width="24" height="29" rx="9" fill="${colors.tire}"/>
    <rect x="9" y="46" width="17" height="11" rx="5.5" fill="${colors.primary}"/>
    <rect x="94" y="46" width="17" height="11" rx="5.5" fill="${colors.primary}"/>
    <path d="M21 64L28 36Q31 21 46 21H74Q89 21 92 36L99 64Z" fill="${colors.primary}"/>
    <path d="M31 61L36 38Q38 29 47 29H73Q82 29 84 38L89 61Z" fill="${colors.white}" stroke-width="3"/>
    <rect x="7" y="60" width="106" height="39" rx="18" fill="${colors.primary}"/>
    <circle cx="26" cy="77" r="8" fill="${colors['primary-soft']}" stroke-width="3"/>
    <circle cx="94" cy="77" r="8" fill="${colors['primary-soft']}" stroke-width="3"/>
    <rect x="10" y="92" width="100" height="11" rx="5.5" fill="${colors.white}"/>
    ${FACES[expression]}
  </g>`;
}

export function createMascotSvg(expression: MascotExpression = 'happy'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${createMascotShapes(expression)}</svg>`;
}
