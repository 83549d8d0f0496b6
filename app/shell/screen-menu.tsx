import type { ReactNode } from 'react';
import TileGrid from '@/components/layout/TileGrid';
import type { ScreenName } from '@/src/navigation/types';
import { SCREENS } from '../routes';

type Props = { screens: ScreenName[] };

export default function ScreenMenu({ screens }: Props): ReactNode {
    return (
        <TileGrid>
            {screens.map((screen) => {
                const Tile = SCREENS[screen].tile;
                return Tile ? <Tile key={screen} /> : null;
            })}
        </TileGrid>
    );
}
