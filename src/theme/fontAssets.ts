import { ICON_FONT_FAMILY } from './icons';

/** Subsets that scripts/generate-fonts.ts writes. */
export const FONT_ASSETS = {
    Manrope_500Medium: require('@/assets/generated/Manrope_500Medium.ttf'),
    Manrope_700Bold: require('@/assets/generated/Manrope_700Bold.ttf'),
    Manrope_800ExtraBold: require('@/assets/generated/Manrope_800ExtraBold.ttf'),
    [ICON_FONT_FAMILY]: require('@/assets/generated/icons.ttf'),
};
