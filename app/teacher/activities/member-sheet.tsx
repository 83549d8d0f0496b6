import type { Activity, ActivityRosterEntry } from '@zvono/contract';
import type { ReactNode } from 'react';
import MemberStatusPill from '@/components/activities/MemberStatusPill';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import ConfirmButton from '@/components/forms/ConfirmButton';
import Sheet from '@/components/layout/Sheet';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import { useSave } from '@/hooks/use-save';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { activityMembersApi } from '@/src/services/activitiesApi';
import { joinDetails } from '@/src/utils/text';
import { useIsOffline } from '@/src/utils/useIsOffline';

type Props = { activity: Activity; member: ActivityRosterEntry; onClose: () => void };

export default function MemberSheet({ activity, member, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { formatMemberDates } = useActivityFormat();
    const { role } = useActiveStaff();
    const isOffline = useIsOffline();
    const updateMember = useSave(activityMembersApi.update, ['activity-members']);
    const deleteMember = useSave(activityMembersApi.remove, ['activity-members']);
    const { id, studentId, status } = member;

    function openNewMessage(): void {
        onClose();
        openScreen('NewMessage', { studentId, subject: activity.name });
    }

    return (
        <Sheet
            eyebrow={joinDetails(activity.name, member.className)}
            title={member.fullName}
            onClose={onClose}
        >
            <ListRow
                title={formatMemberDates(member)}
                trailing={<MemberStatusPill status={status} />}
            />
            {status === 'active' && role === 'teacher' ? (
                <Button
                    variant="secondary"
                    icon="message-text-outline"
                    label={t('activities.messageFamily')}
                    onPress={openNewMessage}
                />
            ) : null}
            {status === 'active' ? (
                <ConfirmButton
                    variant="secondary"
                    icon="flag-checkered"
                    destructive={false}
                    disabled={isOffline}
                    label={t('activities.finishMembership')}
                    title={t('activities.finishTitle')}
                    message={t('activities.finishMessage')}
                    onConfirm={() => updateMember({ id, status: 'finished' }).then(onClose)}
                />
            ) : null}
            <ConfirmButton
                icon="trash-can-outline"
                disabled={isOffline}
                label={t('common.delete')}
                title={t('common.deleteTitle')}
                message={t('activities.removeMessage')}
                onConfirm={() => deleteMember(id).then(onClose)}
            />
        </Sheet>
    );
}
