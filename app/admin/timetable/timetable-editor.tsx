import { SATURDAY, SCHOOL_WEEKDAYS, type SchoolTimetable, type Subject } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import ManagedClassPage, { type ManagedClassProps } from '@/app/teacher/managed-class-page';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import Chip from '@/components/ui/Chip';
import EmptyState from '@/components/ui/EmptyState';
import RoundButton from '@/components/ui/RoundButton';
import { useSubjects } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { useSchoolTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { combineQueries, mapQuery, type QueryState } from '@/src/utils/queryState';
import ClassWeek from './class-week';

type Props = ManagedClassProps & {
    schoolQuery: QueryState<{ timetable: SchoolTimetable; subjects: Subject[] }>;
};

function ClassEditor({ classId, schoolClass, classPicker, schoolQuery }: Props): ReactNode {
    const { t } = useI18n();
    const [isSaturdayAdded, setIsSaturdayAdded] = useState(false);
    const query = mapQuery(schoolQuery, ({ timetable, subjects }) => ({
        timetable,
        subjects: subjects.filter((subject) => subject.classId === classId),
    }));
    const hasSaturday =
        isSaturdayAdded ||
        query.data?.timetable.slots.some(
            (slot) => slot.classId === classId && slot.weekday === SATURDAY,
        );
    const weekdays = SCHOOL_WEEKDAYS.filter((weekday) => hasSaturday || weekday < SATURDAY);

    return (
        <Page
            wide
            title={t('timetable.title')}
            eyebrow={schoolClass && `${t('common.class')} ${schoolClass.name}`}
            action={
                <RoundButton
                    icon="tray-arrow-up"
                    label={t('setup.import')}
                    onPress={() =>
                        openScreen('Import', { kind: 'timetable', yearId: schoolClass?.yearId })
                    }
                />
            }
        >
            <Row wrap>
                {classPicker}
                <Chip
                    icon="bell-ring-outline"
                    label={t('timetableSetup.editor.bells')}
                    onPress={() => openScreen('BellSchedules')}
                />

                {hasSaturday ? null : (
                    <Chip
                        icon="plus"
                        label={t('timetableSetup.editor.saturday')}
                        onPress={() => setIsSaturdayAdded(true)}
                    />
                )}
            </Row>
            <QueryView query={query}>
                {({ timetable, subjects }) =>
                    subjects.length > 0 ? (
                        <ClassWeek
                            classId={classId}
                            timetable={timetable}
                            subjects={subjects}
                            weekdays={weekdays}
                        />
                    ) : (
                        <EmptyState
                            icon="book-open-variant"
                            title={t('timetableSetup.editor.noSubjects')}
                            message={t('timetableSetup.editor.noSubjectsHint')}
                            action={{
                                label: t('timetableSetup.editor.openClasses'),
                                onPress: () => openScreen('Classes'),
                            }}
                        />
                    )
                }
            </QueryView>
        </Page>
    );
}

export default function TimetableEditorScreen(): ReactNode {
    const { t } = useI18n();
    const schoolQuery = combineQueries({
        timetable: useSchoolTimetable(),
        subjects: useSubjects({ currentYearOf: useMembership().schoolId }),
    });
    return (
        <ManagedClassPage title={t('timetable.title')}>
            {(props) => <ClassEditor {...props} schoolQuery={schoolQuery} />}
        </ManagedClassPage>
    );
}
