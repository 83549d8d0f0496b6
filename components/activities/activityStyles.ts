import type { ActivityCategory } from '@zvono/contract';
import type { IconName, Tone } from '@/src/theme';

export const ACTIVITY_STYLES: Record<ActivityCategory, { icon: IconName; tone: Tone }> = {
    music: { icon: 'music-clef-treble', tone: 'gold' },
    drama: { icon: 'drama-masks', tone: 'caution' },
    art: { icon: 'palette-outline', tone: 'caution' },
    sport: { icon: 'basketball', tone: 'success' },
    science: { icon: 'atom', tone: 'info' },
    technology: { icon: 'robot-outline', tone: 'info' },
    language: { icon: 'feather', tone: 'gold' },
    community: { icon: 'hand-heart-outline', tone: 'success' },
    other: { icon: 'star-four-points-outline', tone: 'gold' },
};
