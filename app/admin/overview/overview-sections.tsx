import type { AbsentStudent, ClassSummary, Staff } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import Avatar from '@/components/ui/Avatar';
import ExpandableSection from '@/components/ui/ExpandableSection';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import Section from '@/components/ui/Section';
import type { SchoolAttendance } from '@/hooks/use-absences';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import { openRollCall } from '../../teacher/roll-call/open-roll-call';
import { getStaffStatus } from '../people/staff-status';

type ClassesProps = { classes: ClassSummary[] };

export function MissingRolls({ query }: { query: QueryState<SchoolAttendance> }): ReactNode {
    const { t } = useI18n();
    const title = t('setup.overview.rollsNotTaken');
    const empty = (
        <Section title={title}>
            <ListCard>
                <ListRow
                    leading={<IconWell icon="check" tone="success" />}
                    title={t('setup.overview.allRollsTaken')}
                    subtitle={t('setup.overview.allRollsTakenHint')}
                />
            </ListCard>
        </Section>
    );
    return (
        <QueryView
            query={mapQuery(query, (data) => data.lessonsWithoutRoll)}
            empty={empty}
            hideStaleBanner
        >
            {(lessons) => (
                <ExpandableSection
                    title={title}
                    items={lessons}
                    renderRow={(lesson) => (
                        <ListRow
                            key={lesson.slotId}
                            leading={<IconWell text={lesson.lessonNo} tone="caution" />}
                            title={joinDetails(lesson.className, lesson.subjectName)}
                            subtitle={joinDetails(
                                lesson.start,
                                lesson.teacherName,
                                lesson.studentName,
                            )}
                            onPress={() => openRollCall(lesson)}
                        />
                    )}
                />
            )}
        </QueryView>
    );
}

export function AbsentStudents({
    students,
    classes,
}: ClassesProps & { students: AbsentStudent[] }): ReactNode {
    const { t } = useI18n();
    return (
        <ExpandableSection
            title={t('setup.overview.absentToday')}
            items={students}
            renderRow={({ id, fullName, classId, lessonCount }) => (
                <ListRow
                    key={id}
                    leading={<Avatar name={fullName} />}
                    title={fullName}
                    subtitle={joinDetails(
                        classes.find((summary) => summary.id === classId)?.name,
                        t('timetable.lessonCount', { count: lessonCount }),
                    )}
                    onPress={() => openScreen('StudentAbsences', { classId, studentId: id })}
                />
            )}
        />
    );
}

export function UnassignedSubjects({ classes }: ClassesProps): ReactNode {
    const { t } = useI18n();
    return (
        <ExpandableSection
            title={t('setup.overview.unassignedSubjects')}
            items={classes.filter((summary) => summary.unassignedSubjectNames.length > 0)}
            renderRow={({ id, name, unassignedSubjectNames }) => (
                <ListRow
                    key={id}
                    leading={<IconWell icon="account-question-outline" tone="danger" />}
                    title={name}
                    subtitle={unassignedSubjectNames.join(', ')}
                    onPress={() => openScreen('ClassDetail', { classId: id })}
                />
            )}
        />
    );
}

/** Renders nothing once everyone has joined. */
export function StaffWithoutLogin({ staff }: { staff: Staff[] }): ReactNode {
    const { t } = useI18n();
    const statuses = staff.filter(({ retired }) => !retired).map(getStaffStatus);
    const joinedCount = statuses.filter((status) => status === 'joined').length;
    if (joinedCount === statuses.length) return null;
    return (
        <Section title={t('invites.joinedLabels.staff')}>
            <ListCard>
                <ListRow
                    leading={<IconWell icon="ticket-confirmation-outline" />}
                    title={t('setup.overview.inviteStaff')}
                    subtitle={t('invites.joinedCount', {
                        joined: joinedCount,
                        total: statuses.length,
                    })}
                    onPress={() => openScreen('ClassInvites', { group: 'staff' })}
                />
            </ListCard>
        </Section>
    );
}

/** The classes with the smallest share of joined families come first. */
export function FamiliesByClass({ classes }: ClassesProps): ReactNode {
    const { t } = useI18n();
    const getShare = (summary: ClassSummary): number =>
        summary.joinedFamilyCount / summary.studentCount;
    return (
        <ExpandableSection
            title={t('setup.overview.familiesJoined')}
            items={classes
                .filter(({ studentCount }) => studentCount > 0)
                .sort((first, second) => getShare(first) - getShare(second))}
            renderRow={({ id, name, classTeacherName, joinedFamilyCount, studentCount }) => (
                <ListRow
                    key={id}
                    leading={<IconWell icon="account-group-outline" />}
                    title={name}
                    subtitle={classTeacherName}
                    trailing={
                        <Pill
                            tone={joinedFamilyCount === studentCount ? 'success' : 'gold'}
                            label={t('setup.overview.share', {
                                value: joinedFamilyCount,
                                total: studentCount,
                            })}
                        />
                    }
                    onPress={() => openScreen('ClassInvites', { classId: id })}
                />
            )}
        />
    );
}
