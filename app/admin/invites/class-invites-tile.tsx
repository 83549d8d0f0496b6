import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useInvitees } from '@/hooks/use-invites';
import { useManagedClasses } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

function FamiliesTile(): ReactNode {
    const { t } = useI18n();
    const hasClass = Boolean(useManagedClasses().data?.length);
    const students = useInvitees({ classTeacherId: useActiveStaff().staffId }).data;
    if (!hasClass) return null;
    const joinedFamilies = students?.filter(({ invitees }) =>
        invitees.some(({ role, status }) => role === 'parent' && status === 'joined'),
    );
    return (
        <MenuTile
            icon="account-heart-outline"
            title={t('invites.families')}
            subtitle={
                students &&
                t('invites.joinedCount', { joined: joinedFamilies?.length, total: students.length })
            }
            onPress={() => openScreen('ClassInvites')}
        />
    );
}

export default function ClassInvitesTile(): ReactNode {
    const { t } = useI18n();
    const { role } = useActiveStaff();
    if (role === 'teacher') return <FamiliesTile />;
    return (
        <MenuTile
            icon="ticket-confirmation-outline"
            title={t('invites.title')}
            subtitle={t('invites.tileSubtitle')}
            onPress={() => openScreen('ClassInvites')}
        />
    );
}
