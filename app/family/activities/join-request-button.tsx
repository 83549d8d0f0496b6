import type { MeetingClash, StudentActivity } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import ConfirmDialog from '@/components/layout/ConfirmDialog';
import Button from '@/components/ui/Button';
import { useSave } from '@/hooks/use-save';
import { useActiveStudent } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { activityMembersApi } from '@/src/services/activitiesApi';
import { showSuccess } from '@/src/utils/toast';
import { useIsOffline } from '@/src/utils/useIsOffline';

type Props = { activity: StudentActivity; clashes: MeetingClash[] };

export default function JoinRequestButton({ activity, clashes }: Props): ReactNode {
    const { t } = useI18n();
    const { formatClash } = useActivityFormat();
    const { studentId } = useActiveStudent();
    const isOffline = useIsOffline();
    const createMember = useSave(activityMembersApi.create, ['activity-members']);
    const [isClashDialogOpen, setIsClashDialogOpen] = useState(false);

    async function sendJoinRequest(): Promise<void> {
        await createMember({ activityId: activity.id, studentId, status: 'requested' });
        showSuccess(t('activities.requestSent'));
    }

    return (
        <>
            <Button
                icon={activity.acceptsRequests ? 'account-plus-outline' : 'lock-outline'}
                label={t(
                    activity.acceptsRequests ? 'activities.askToJoin' : 'activities.requestsClosed',
                )}
                disabled={isOffline || !activity.acceptsRequests}
                onPress={clashes.length > 0 ? () => setIsClashDialogOpen(true) : sendJoinRequest}
            />
            {isClashDialogOpen ? (
                <ConfirmDialog
                    title={t('activities.clash')}
                    message={clashes.map(formatClash).join('\n')}
                    confirmLabel={t('activities.askAnyway')}
                    destructive={false}
                    onConfirm={sendJoinRequest}
                    onClose={() => setIsClashDialogOpen(false)}
                />
            ) : null}
        </>
    );
}
