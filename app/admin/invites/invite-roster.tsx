import { getCombinedStatus, type PersonInvitees } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import InviteStatusPill from '@/components/invites/InviteStatusPill';
import JoinProgressCard from '@/components/invites/JoinProgressCard';
import Sheet from '@/components/layout/Sheet';
import VirtualList from '@/components/layout/VirtualList';
import Avatar from '@/components/ui/Avatar';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import { useActiveStaff } from '@/hooks/use-session';
import { joinDetails } from '@/src/utils/text';
import BatchSheet from './batch-sheet';
import InviteeList from './invitee-list';

export type InviteGroup = 'parents' | 'students' | 'staff';

function selectGroupInvitees(person: PersonInvitees, group: InviteGroup): PersonInvitees {
    const invitees = person.invitees.filter(({ role }) =>
        group === 'parents' ? role === 'parent' : role !== 'parent',
    );
    return { ...person, invitees };
}

/** The guardians' names, or the address of the person's own login. */
function describeInvitees({ invitees }: PersonInvitees): string {
    return joinDetails(
        ...invitees.map(({ role, fullName, email }) => (role === 'parent' ? fullName : email)),
    );
}

type Props = { group: InviteGroup; className?: string; people: PersonInvitees[] };

/** Who in a class or on the staff has joined. An admin also invites them from here. */
export default function InviteRoster({ group, className, people }: Props): ReactNode {
    const { t } = useTranslation();
    const isAdmin = useActiveStaff().role === 'admin';
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const [isBatchOpen, setIsBatchOpen] = useState(false);

    const rows = people.map((person) => selectGroupInvitees(person, group));
    const selectedPerson = people.find(({ id }) => id === selectedId);
    const hasEveryoneJoined = rows
        .flatMap(({ invitees }) => invitees)
        .every(({ status }) => status === 'joined');
    const nextStep = isAdmin ? (
        <Button
            icon="ticket-confirmation-outline"
            label={t('invites.inviteAll')}
            onPress={() => setIsBatchOpen(true)}
        />
    ) : (
        <Banner tone="gold" message={t('invites.teacherHint')} />
    );

    return (
        <>
            <VirtualList
                items={rows}
                header={
                    <>
                        <JoinProgressCard
                            label={t(`invites.joinedLabels.${group}`)}
                            statuses={rows.map(({ invitees }) => getCombinedStatus(invitees))}
                        />
                        {hasEveryoneJoined ? null : nextStep}
                    </>
                }
                renderRow={(person) => (
                    <ListRow
                        leading={<Avatar name={person.fullName} />}
                        title={person.fullName}
                        subtitle={describeInvitees(person)}
                        trailing={<InviteStatusPill status={getCombinedStatus(person.invitees)} />}
                        onPress={isAdmin ? () => setSelectedId(person.id) : undefined}
                    />
                )}
            />
            {selectedPerson ? (
                <Sheet
                    title={selectedPerson.fullName}
                    eyebrow={t('invites.access')}
                    onClose={() => setSelectedId(null)}
                >
                    <InviteeList person={selectedPerson} />
                </Sheet>
            ) : null}
            {isBatchOpen ? (
                <BatchSheet
                    groupName={joinDetails(className, t(`invites.groups.${group}`))}
                    people={rows}
                    onClose={() => setIsBatchOpen(false)}
                />
            ) : null}
        </>
    );
}
