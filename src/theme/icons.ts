import createIconSet from '@expo/vector-icons/createIconSet';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import glyphMap from '@/assets/generated/icon-glyphs.json';

/** Write a name as one string literal: scripts/generate-fonts.ts includes only those it finds. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const IconFont = createIconSet(
    glyphMap as Record<IconName, number>,
    'zvono-icons',
    require('@/assets/generated/icons.ttf'),
);
