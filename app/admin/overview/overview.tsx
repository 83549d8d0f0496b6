import { sumBy } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import StatPair from '@/components/layout/StatPair';
import StatTile from '@/components/ui/StatTile';
import { useSchoolAttendance } from '@/hooks/use-absences';
import { useToday } from '@/hooks/use-clock';
import { useClassSummaries, useCurrentYear, useStaff } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { combineQueries, mapQuery } from '@/src/utils/queryState';
import HeroPage from '../../shell/hero-page';
import MissingClassTeachers from './missing-class-teachers';
import {
    AbsentStudents,
    FamiliesByClass,
    MissingRolls,
    StaffWithoutLogin,
    UnassignedSubjects,
} from './overview-sections';
import SetupChecklist from './setup-checklist';

export default function OverviewScreen(): ReactNode {
    const { t } = useI18n();
    const attendance = useSchoolAttendance(useToday());
    const query = mapQuery(
        combineQueries({ year: useCurrentYear(), staff: useStaff(), classes: useClassSummaries() }),
        (data) => ({
            ...data,
            classes: data.classes.filter(({ yearId }) => yearId === data.year?.id),
        }),
    );
    const classes = query.data?.classes ?? [];
    const staff = query.data?.staff ?? [];
    const studentCount = sumBy(classes, (summary) => summary.studentCount);
    const joinedCount = sumBy(classes, (summary) => summary.joinedFamilyCount);
    const unassignedCount = sumBy(classes, (summary) => summary.unassignedSubjectNames.length);
    const missingRollCount = attendance.data?.lessonsWithoutRoll.length;

    const stats = (
        <>
            <StatPair>
                <StatTile
                    label={t('setup.overview.familiesJoined')}
                    value={studentCount > 0 ? `${joinedCount}/${studentCount}` : undefined}
                    onPress={() => openScreen('ClassInvites')}
                />
                <StatTile
                    label={t('setup.overview.absentToday')}
                    value={attendance.data?.absentStudents.length}
                    onPress={() => openScreen('ClassAbsences')}
                />
            </StatPair>
            <StatPair>
                <StatTile
                    label={t('setup.overview.rollsNotTaken')}
                    value={missingRollCount}
                    tone={missingRollCount ? 'caution' : undefined}
                />
                <StatTile
                    label={t('setup.overview.unassignedSubjects')}
                    value={query.data ? unassignedCount : undefined}
                    tone={unassignedCount > 0 ? 'danger' : undefined}
                    onPress={() => openScreen('Classes')}
                />
            </StatPair>
        </>
    );
    const details = (
        <>
            {query.data?.year?.isOpen ? <MissingClassTeachers classes={classes} /> : null}
            <UnassignedSubjects classes={classes} />
            <AbsentStudents students={attendance.data?.absentStudents ?? []} classes={classes} />
            <StaffWithoutLogin staff={staff} />
            <FamiliesByClass classes={classes} />
        </>
    );
    return (
        <HeroPage wide stats={stats}>
            <QueryView query={query}>
                {(school) => (
                    <SplitColumns
                        first={
                            <>
                                <SetupChecklist school={school} />
                                {classes.some(({ lessonCount }) => lessonCount > 0) ? (
                                    <MissingRolls query={attendance} />
                                ) : null}
                            </>
                        }
                        second={classes.length > 0 || staff.length > 1 ? details : null}
                    />
                )}
            </QueryView>
        </HeroPage>
    );
}
