import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import AppText from '@/components/ui/AppText';
import { useAnnouncement } from '@/src/utils/useAnnouncement';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

export default function FieldFrame({ label, hint, error, children }: Props): ReactNode {
    useAnnouncement(error);
    return (
        <Column gap="xxs">
            <AppText variant="captionStrong" color="muted" aria-hidden>
                {label}
            </AppText>
            {children}
            {error ? (
                <AppText variant="captionStrong" tone="danger" role="alert">
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? (
                <AppText variant="caption" color="muted">
                    {hint}
                </AppText>
            ) : null}
        </Column>
    );
}
