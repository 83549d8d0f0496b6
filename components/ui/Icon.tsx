import type { ReactNode } from 'react';
import { useColors, type ColorName, type IconName, type Tone } from '@/src/theme';
import { IconFont } from '@/src/theme/icons';

type Props = { name: IconName; size?: number; color?: ColorName; tone?: Tone };

/** Decorative: the control around it carries the accessible name. */
export default function Icon({ name, size = 20, color = 'text', tone }: Props): ReactNode {
    const colors = useColors();
    return (
        <IconFont
            aria-hidden
            name={name}
            size={size}
            color={tone ? colors.tones[tone].text : colors[color]}
        />
    );
}
