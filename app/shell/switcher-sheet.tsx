import { isFamilyMembership } from '@zvono/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sheet from '@/components/layout/Sheet';
import Avatar from '@/components/ui/Avatar';
import CheckRow from '@/components/ui/CheckRow';
import Pill from '@/components/ui/Pill';
import { useUnreadAlertCounts } from '@/hooks/use-notifications';
import { useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { selectMembership } from '@/src/state/session';
import { runAfterDiscard } from '@/src/state/unsavedChanges';
import { joinDetails } from '@/src/utils/text';

type Props = { onClose: () => void };

export default function SwitcherSheet({ onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { memberships } = useAccount();
    const activeId = useMembership().id;
    const unreadCounts = useUnreadAlertCounts().byMembershipId;

    function switchMembership(id: string): void {
        onClose();
        if (id !== activeId) runAfterDiscard(() => selectMembership(id));
    }

    return (
        <Sheet title={t('common.switcher')} onClose={onClose}>
            <View role="radiogroup">
                {memberships.map((membership) => {
                    const { id, fullName, role, schoolName } = membership;
                    return (
                        <CheckRow
                            key={id}
                            role="radio"
                            title={fullName}
                            subtitle={joinDetails(
                                isFamilyMembership(membership)
                                    ? membership.className
                                    : t(`common.roles.${role}`),
                                schoolName,
                            )}
                            leading={
                                <Avatar
                                    name={fullName}
                                    variant={id === activeId ? 'gold' : 'well'}
                                />
                            }
                            trailing={
                                unreadCounts[id] ? (
                                    <Pill
                                        label={t('common.newCount', { total: unreadCounts[id] })}
                                    />
                                ) : null
                            }
                            checked={id === activeId}
                            onPress={() => switchMembership(id)}
                        />
                    );
                })}
            </View>
        </Sheet>
    );
}
