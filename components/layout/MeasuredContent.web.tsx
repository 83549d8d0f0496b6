import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

type Props = { children: ReactNode };

/**
 * Pauses a virtualised list while its screen is covered. A covered screen has `display: none`, so
 * the list would measure every row as 0 high and mount them all.
 */
export default function MeasuredContent({ children }: Props): ReactNode {
    return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
