import { Image } from 'expo-image';
import type { ReactNode } from 'react';

type Props = { size: number };

export default function BellMark({ size }: Props): ReactNode {
    return (
        <Image
            source={require('@/assets/branding/mark.svg')}
            accessibilityLabel=""
            style={{ width: size, height: size }}
        />
    );
}
