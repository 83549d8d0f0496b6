import { groupBy, type Activity, type ActivityRosterEntry } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import AfterFirstFrame from '@/components/layout/AfterFirstFrame';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListCard from '@/components/ui/ListCard';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import AddMembersForm from './add-members-form';
import MemberSection from './member-section';
import RequestRow from './request-row';

type Props = { activity: Activity; roster: ActivityRosterEntry[] };

function listFormerMembers(roster: ActivityRosterEntry[]): ActivityRosterEntry[] {
    const activeIds = roster
        .filter(({ status }) => status === 'active')
        .map(({ studentId }) => studentId);
    return roster.filter(
        ({ status, studentId }) => status === 'finished' && !activeIds.includes(studentId),
    );
}

export function AddMembersButton({ activity, roster }: Props): ReactNode {
    const { t } = useI18n();
    const [isFormOpen, setIsFormOpen] = useState(false);
    return (
        <>
            <Button
                icon="account-plus-outline"
                label={t('activities.addMembers')}
                onPress={() => setIsFormOpen(true)}
            />
            {isFormOpen ? (
                <AddMembersForm
                    activity={activity}
                    formerStudentIds={listFormerMembers(roster).map(({ studentId }) => studentId)}
                    onClose={() => setIsFormOpen(false)}
                />
            ) : null}
        </>
    );
}

export default function ActivityRoster({ activity, roster }: Props): ReactNode {
    const { t } = useI18n();
    const entriesByStatus = groupBy(roster, ({ status }) => status);
    const requests = entriesByStatus.get('requested');
    const members = entriesByStatus.get('active') ?? [];
    return (
        <>
            {requests ? (
                <Section title={t('activities.requests')}>
                    <ListCard initialRowCount={3}>
                        {requests.map((request) => (
                            <RequestRow key={request.id} request={request} />
                        ))}
                    </ListCard>
                </Section>
            ) : null}

            {roster.length === 0 && !activity.archived ? (
                <EmptyState
                    icon="account-group-outline"
                    title={t('activities.noMembers')}
                    message={t('activities.noMembersHint')}
                />
            ) : null}
            <MemberSection
                title={t('activities.memberCount', { count: members.length })}
                activity={activity}
                members={members}
            />
            <AfterFirstFrame>
                <MemberSection
                    title={t('activities.formerMembers')}
                    activity={activity}
                    members={listFormerMembers(roster)}
                />
            </AfterFirstFrame>
        </>
    );
}
