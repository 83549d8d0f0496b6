import { ICON_FONT_FAMILY } from './icons';

/** The same subsets as WOFF2, which is smaller and which Android cannot read. */
export const FONT_ASSETS = {
    Manrope_500Medium: require('@/assets/generated/Manrope_500Medium.woff2'),
    Manrope_700Bold: require('@/assets/generated/Manrope_700Bold.woff2'),
    Manrope_800ExtraBold: require('@/assets/generated/Manrope_800ExtraBold.woff2'),
    [ICON_FONT_FAMILY]: require('@/assets/generated/icons.woff2'),
};
