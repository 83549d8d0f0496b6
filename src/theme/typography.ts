import type { TextStyle } from 'react-native';

export const fonts = {
    medium: 'Manrope_500Medium',
    bold: 'Manrope_700Bold',
    heavy: 'Manrope_800ExtraBold',
};

export const MAX_FONT_SCALE = 2;
/** For a grid in which the days of a week share a phone's width. */
export const MAX_GRID_FONT_SCALE = 1.3;

export const typography = {
    figure: { fontFamily: fonts.heavy, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
    display: { fontFamily: fonts.heavy, fontSize: 27, lineHeight: 34, letterSpacing: -0.5 },
    title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
    captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
    small: { fontFamily: fonts.heavy, fontSize: 12, lineHeight: 16 },
    label: {
        fontFamily: fonts.heavy,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
