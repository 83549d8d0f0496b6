import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { IconFont } from './icons';

export const FONT_ASSETS = {
    Manrope_500Medium,
    Manrope_700Bold,
    Manrope_800ExtraBold,
    ...IconFont.font,
};
