import type { ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { convertToApiError } from '@/src/services/apiError';

type Props = {
    error: unknown;
    onRetry: () => unknown;
    /** One row instead of a full card, for a part of a screen. */
    compact?: boolean;
};

export default function QueryError({ error, onRetry, compact }: Props): ReactNode {
    const { t } = useI18n();
    const { code, message } = convertToApiError(error);
    if (code === 'not_found') return <EmptyState icon="eye-off-outline" title={message} />;

    const title = t('common.loadFailed');
    const action = { label: t('common.retry'), onPress: onRetry };
    if (!compact) {
        return (
            <EmptyState
                icon="cloud-alert-outline"
                title={title}
                message={message}
                action={action}
            />
        );
    }
    return (
        <ListCard>
            <ListRow
                leading={<IconWell icon="cloud-alert-outline" />}
                title={title}
                subtitle={message}
                action={<RoundButton icon="refresh" variant="gold" {...action} />}
            />
        </ListCard>
    );
}
