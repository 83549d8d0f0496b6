import { createContext, use, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/src/theme';
import { showError } from '@/src/utils/toast';
import { useAsyncAction } from '@/src/utils/useAsyncAction';

/** What pull-to-refresh calls. */
export const RefreshContext = createContext<() => unknown>(() => {});

/** A scroll view's `refreshControl`. Android passes it the scroll view as a child, so props are forwarded. */
export default function RefreshArea(props: Partial<RefreshControlProps>): ReactNode {
    const colors = useColors();
    const { run, isPending } = useAsyncAction(use(RefreshContext), showError);
    return (
        <RefreshControl
            {...props}
            refreshing={isPending}
            onRefresh={run}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
        />
    );
}
