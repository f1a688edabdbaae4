import PretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import PretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';

export const fontFamilies = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' } as const;

export const fontAssets = {
  [fontFamilies.regular]: PretendardRegular,
  [fontFamilies.bold]: PretendardBold,
};

export const MAX_FONT_SCALE = 2;
/** For text in grids with a fixed column count, and for text that is large already. */
export const COMPACT_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
