import { formatSurnameFirst, getCombinedStatus, type PersonInvitees } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import InviteStatusPill from '@/components/invites/InviteStatusPill';
import JoinProgressCard from '@/components/invites/JoinProgressCard';
import RecordCard from '@/components/layout/RecordCard';
import RecordList from '@/components/layout/RecordList';
import type { RecordView } from '@/components/layout/RecordRow';
import Sheet from '@/components/layout/Sheet';
import Avatar from '@/components/ui/Avatar';
import Banner from '@/components/ui/Banner';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import InviteeList from './invitee-list';

export type InviteGroup = 'parents' | 'students' | 'staff';

/** The staff is that of the whole school, so its list is virtualised and scrolls by itself. */
export function isLongGroup(group: InviteGroup): boolean {
    return group === 'staff';
}

export function selectGroupInvitees(person: PersonInvitees, group: InviteGroup): PersonInvitees {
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

function formatName({ fullName, surname }: PersonInvitees): string {
    return surname ? formatSurnameFirst({ fullName, surname }) : fullName;
}

function formatEmails({ invitees }: PersonInvitees): string {
    return joinDetails(...invitees.map(({ email }) => email));
}

function hasUndeliveredInvite({ invitees }: PersonInvitees): boolean {
    return invitees.some(({ status }) => status === 'undelivered');
}

type Props = { group: InviteGroup; people: PersonInvitees[] };

/** Who in a class or on the staff has joined. An admin also invites them from here. */
export default function InviteRoster({ group, people }: Props): ReactNode {
    const { t } = useI18n();
    const isAdmin = useActiveStaff().role === 'admin';
    const [selectedId, setSelectedId] = useState<string | null>(null);

    const rows = people.map((person) => selectGroupInvitees(person, group));
    const selectedPerson = people.find(({ id }) => id === selectedId);
    const renderStatus = ({ invitees }: PersonInvitees): ReactNode => (
        <InviteStatusPill status={getCombinedStatus(invitees)} />
    );
    const guardiansColumn = {
        title: t('invites.groups.parents'),
        flex: 1.5,
        renderCell: describeInvitees,
    };
    const emailColumn = { title: t('invites.email'), flex: 2, renderCell: formatEmails };
    const view: RecordView<PersonInvitees> = {
        columns: [
            {
                title: t(group === 'staff' ? 'common.fullName' : 'common.student'),
                flex: 1.3,
                renderCell: formatName,
            },
            ...(group === 'parents' ? [guardiansColumn] : []),
            ...(isAdmin ? [emailColumn] : []),
            { title: t('invites.status'), flex: 0.8, renderCell: renderStatus },
        ],
        describeItem: (person) => ({
            leading: <Avatar name={person.fullName} />,
            title: formatName(person),
            subtitle: describeInvitees(person),
            trailing: renderStatus(person),
        }),
        onPress: isAdmin ? ({ id }) => setSelectedId(id) : undefined,
    };
    const statuses = rows.map(({ invitees }) => getCombinedStatus(invitees));
    const showsTeacherHint = !isAdmin && statuses.some((status) => status !== 'joined');
    // A family's combined status hides a failed e-mail once another guardian has joined.
    const undeliveredNames = rows.filter(hasUndeliveredInvite).map(formatName);
    const List = isLongGroup(group) ? RecordList : RecordCard;

    return (
        <>
            <List
                view={view}
                items={rows}
                initialRowCount={6}
                header={
                    <>
                        <JoinProgressCard
                            label={t(`invites.joinedLabels.${group}`)}
                            statuses={statuses}
                        />
                        {isAdmin && undeliveredNames.length > 0 ? (
                            <Banner
                                tone="danger"
                                message={t('invites.undeliveredList', {
                                    names: undeliveredNames.join(', '),
                                })}
                            />
                        ) : null}
                        {showsTeacherHint ? (
                            <Banner tone="gold" message={t('invites.teacherHint')} />
                        ) : null}
                    </>
                }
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
        </>
    );
}
