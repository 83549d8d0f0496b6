import type { ActivityMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { activityMembersApi } from '@/src/services/activitiesApi';

type Props = { request: ActivityMembership };

export default function RequestBanner({ request }: Props): ReactNode {
    const { t } = useI18n();
    const deleteMember = useSave(activityMembersApi.remove, ['activity-members']);
    return request.status === 'declined' ? (
        <Banner tone="danger" message={t('activities.requestDeclined')}>
            <Button
                variant="text"
                label={t('activities.dismissRequest')}
                onPress={() => deleteMember(request.id)}
            />
        </Banner>
    ) : (
        <Banner icon="timer-sand" message={t('activities.requestPending')}>
            <ConfirmButton
                variant="text"
                label={t('activities.withdraw')}
                title={t('activities.withdrawTitle')}
                message={t('activities.withdrawMessage')}
                onConfirm={() => deleteMember(request.id)}
            />
        </Banner>
    );
}
