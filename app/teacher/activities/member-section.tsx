import type { Activity, ActivityRosterEntry } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import MemberSheet from './member-sheet';

const COLLAPSED_ROW_COUNT = 40;

type Props = { title: string; activity: Activity; members: ActivityRosterEntry[] };

export default function MemberSection({ title, activity, members }: Props): ReactNode {
    const { t } = useI18n();
    const { formatMemberDates } = useActivityFormat();
    const [isExpanded, setIsExpanded] = useState(false);
    const [selectedId, setSelectedId] = useState<string | null>(null);
    if (members.length === 0) return null;

    const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_ROW_COUNT);
    const selectedMember = members.find(({ id }) => id === selectedId);
    return (
        <Section title={title}>
            <ListCard initialRowCount={7}>
                {visibleMembers.map((member) => (
                    <ListRow
                        key={member.id}
                        leading={<Avatar name={member.fullName} />}
                        title={member.fullName}
                        subtitle={joinDetails(member.className, formatMemberDates(member))}
                        onPress={() => setSelectedId(member.id)}
                    />
                ))}
                {visibleMembers.length < members.length ? (
                    <Button
                        variant="text"
                        label={t('common.seeAll')}
                        onPress={() => setIsExpanded(true)}
                    />
                ) : null}
            </ListCard>
            {selectedMember ? (
                <MemberSheet
                    activity={activity}
                    member={selectedMember}
                    onClose={() => setSelectedId(null)}
                />
            ) : null}
        </Section>
    );
}
