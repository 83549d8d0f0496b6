import type { ReactNode } from 'react';
import ScreenBody, { type ScreenBodyProps } from '@/components/layout/ScreenBody';
import PageFrame, { type PageFrameProps } from './page-frame';

type Props = PageFrameProps & ScreenBodyProps;

/** A task screen: the gold header with its round buttons, and the body. */
export default function Page({ children, footer, scroll, wide, ...frameProps }: Props): ReactNode {
    return (
        <PageFrame {...frameProps} wide={wide}>
            <ScreenBody footer={footer} scroll={scroll} wide={wide}>
                {children}
            </ScreenBody>
        </PageFrame>
    );
}
