import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const IconFont = MaterialCommunityIcons;
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
