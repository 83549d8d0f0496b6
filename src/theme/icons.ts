import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import glyphMap from '@/assets/generated/icon-glyphs.json';

/** Write a name as one string literal: scripts/generate-fonts.ts includes only those it finds. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_FAMILY = 'zvono-icons';

export function getIconGlyph(name: IconName): string {
    return String.fromCodePoint((glyphMap as Record<IconName, number>)[name]);
}
