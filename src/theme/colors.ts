export type Tone = 'success' | 'info' | 'warning' | 'caution' | 'danger' | 'gold' | 'neutral';
type ToneColors = { text: string; background: string };

const sharedColors = {
    heroStart: '#1B4272',
    heroEnd: '#071C36',
    heroText: '#FAF5E8',
    heroMuted: '#C3CEDE',
    heroPositive: '#6FDC9A',
    heroNegative: '#FF9C94',
    heroControl: 'rgba(255, 255, 255, 0.12)',
    heroControlBorder: 'rgba(255, 255, 255, 0.24)',
    gold: '#E2B94B',
    goldLight: '#F3D98B',
    onGold: '#0A1F3A',
    // Has a contrast of 3 or more on both cream and navy.
    focusRing: '#A87A12',
    transparent: 'transparent',
    scrim: 'rgba(4, 14, 28, 0.6)',
};

export const lightColors = {
    ...sharedColors,
    page: '#FAF5E8',
    card: '#FFFDF8',
    border: '#EBDDB0',
    inputBorder: '#7C8696',
    text: '#0A1F3A',
    muted: '#566173',
    accent: '#7F5A0C',
    // Darker than accent, to keep a contrast of 4.5 on the header wash.
    washAccent: '#6B4A06',
    well: '#F7EBC8',
    wash: '#F0D384',
    selected: '#071C36',
    onSelected: '#FAF5E8',
    chartLine: '#B8871A',
    switchTrack: '#E2B94B',
    shadow: 'rgba(90, 66, 10, 0.08)',
    tones: {
        success: { text: '#11652F', background: '#DBF5E3' },
        info: { text: '#0B5F73', background: '#D8F1F6' },
        warning: { text: '#745200', background: '#FBEFC4' },
        caution: { text: '#9A3F08', background: '#FFE5D0' },
        danger: { text: '#A81E1E', background: '#FDE2E0' },
        gold: { text: '#7F5A0C', background: '#F7EBC8' },
        neutral: { text: '#4A5566', background: '#ECE9E0' },
    } satisfies Record<Tone, ToneColors>,
};

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, 'tones'>;

export const darkColors: Colors = {
    ...sharedColors,
    page: '#071C36',
    card: '#102A48',
    border: '#2B4260',
    inputBorder: '#7489A6',
    text: '#FAF5E8',
    muted: '#A9B7CB',
    accent: '#E2B94B',
    washAccent: '#E2B94B',
    well: '#25384B',
    wash: '#17375E',
    selected: '#E2B94B',
    onSelected: '#0A1F3A',
    chartLine: '#E2B94B',
    switchTrack: '#8A7434',
    shadow: 'rgba(0, 0, 0, 0.2)',
    tones: {
        success: { text: '#6FDC9A', background: '#153D3A' },
        info: { text: '#7AD3EA', background: '#123B52' },
        warning: { text: '#F1D277', background: '#3A3A2E' },
        caution: { text: '#FFB27D', background: '#44322F' },
        danger: { text: '#FF9C94', background: '#472A3A' },
        gold: { text: '#E2B94B', background: '#25384B' },
        neutral: { text: '#C3CEDE', background: '#25384B' },
    },
};

const GRADE_TONES: Tone[] = ['danger', 'caution', 'warning', 'info', 'success'];

export function getGradeTone(value: number): Tone {
    return GRADE_TONES[value - 1];
}
