import type { ActivityRosterEntry } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/layout/ConfirmDialog';
import Row from '@/components/layout/Row';
import Avatar from '@/components/ui/Avatar';
import ListRow from '@/components/ui/ListRow';
import RoundButton from '@/components/ui/RoundButton';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { activityMembersApi } from '@/src/services/activitiesApi';
import { useIsOffline } from '@/src/utils/useIsOffline';

type Props = { request: ActivityRosterEntry };

export default function RequestRow({ request: { id, fullName, className } }: Props): ReactNode {
    const { t } = useI18n();
    const isOffline = useIsOffline();
    const updateMember = useSave(activityMembersApi.update, ['activity-members']);
    const [isDeclineOpen, setIsDeclineOpen] = useState(false);
    const declineLabel = t('activities.decline', { name: fullName });
    const buttons = (
        <Row>
            <RoundButton
                icon="close"
                label={declineLabel}
                disabled={isOffline}
                onPress={() => setIsDeclineOpen(true)}
            />
            <RoundButton
                variant="gold"
                icon="check"
                label={t('activities.accept', { name: fullName })}
                disabled={isOffline}
                onPress={() => updateMember({ id, status: 'active' })}
            />
        </Row>
    );
    return (
        <>
            <ListRow
                leading={<Avatar name={fullName} />}
                title={fullName}
                subtitle={className}
                action={buttons}
            />
            {isDeclineOpen ? (
                <ConfirmDialog
                    title={t('activities.declineTitle')}
                    message={t('activities.declineMessage')}
                    confirmLabel={declineLabel}
                    onConfirm={() => updateMember({ id, status: 'declined' })}
                    onClose={() => setIsDeclineOpen(false)}
                />
            ) : null}
        </>
    );
}
