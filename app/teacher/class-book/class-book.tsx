import { findCurrentYear, findNextLesson, type SchoolClass, type Subject } from '@zvono/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { listNameOptions } from '@/components/forms/options';
import SelectChip from '@/components/forms/SelectChip';
import TaughtSubjectCard from '@/components/grades/TaughtSubjectCard';
import CardGrid from '@/components/layout/CardGrid';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import NoSubjectsState from '@/components/school/NoSubjectsState';
import YearChip from '@/components/school/YearChip';
import Section from '@/components/ui/Section';
import { useSchoolClock } from '@/hooks/use-clock';
import { useClasses, useSubjects, useYears } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useTeacherTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { combineQueries, type QueryState } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import NoClassesState from '../no-classes-state';
import ClassTiles from './class-tiles';
import SubjectList from './subject-list';

type ClassesProps = {
    classes: SchoolClass[];
    /** The subjects of every class whose whole list the user is shown. */
    classSubjectsQuery: QueryState<Subject[]>;
};

type ClassSubjectsProps = { schoolClass: SchoolClass; query: QueryState<Subject[]> };

function ClassSubjects({ schoolClass, query }: ClassSubjectsProps): ReactNode {
    const { t } = useI18n();
    return (
        <Section title={t('classBook.classSubjects', { name: schoolClass.name })}>
            <QueryView hideStaleBanner query={query}>
                {(subjects) => (
                    <SubjectList
                        subjects={subjects.filter(({ classId }) => classId === schoolClass.id)}
                    />
                )}
            </QueryView>
        </Section>
    );
}

type AdminClassesProps = ClassesProps & { yearPicker: ReactNode };

function AdminClasses({ classes, classSubjectsQuery, yearPicker }: AdminClassesProps): ReactNode {
    const { t } = useI18n();
    const [classId, setClassId] = useState<string>();
    const schoolClass = classes.find(({ id }) => id === classId) ?? classes.at(0);
    return (
        <>
            <Row wrap>
                {schoolClass ? (
                    <SelectChip
                        label={t('common.class')}
                        options={listNameOptions(classes)}
                        value={schoolClass.id}
                        onChange={setClassId}
                    />
                ) : null}
                {yearPicker}
            </Row>
            {schoolClass ? (
                <ClassSubjects schoolClass={schoolClass} query={classSubjectsQuery} />
            ) : (
                <NoClassesState />
            )}
        </>
    );
}

type TeacherClassesProps = ClassesProps & { subjects: Subject[] };

function TeacherClasses({ classes, classSubjectsQuery, subjects }: TeacherClassesProps): ReactNode {
    const { t, formatDay } = useI18n();
    const { staffId } = useActiveStaff();
    const clock = useSchoolClock();
    const timetable = useTeacherTimetable().data;
    const ownClasses = classes.filter(({ classTeacherId }) => classTeacherId === staffId);
    if (subjects.length === 0 && ownClasses.length === 0) return <NoSubjectsState />;

    function formatNextLesson(subjectId: string): string | undefined {
        const lesson = timetable && findNextLesson(timetable, subjectId, clock);
        return lesson && joinDetails(formatDay(lesson.date, clock.date), lesson.start);
    }

    return (
        <>
            <CardGrid>
                {subjects.map((subject) => (
                    <TaughtSubjectCard
                        key={subject.id}
                        subject={subject}
                        nextLessonTime={formatNextLesson(subject.id)}
                        onPress={() => openScreen('SubjectBook', { subjectId: subject.id })}
                    />
                ))}
            </CardGrid>
            {ownClasses.map((schoolClass) => (
                <Fragment key={schoolClass.id}>
                    <Section title={t('classBook.myClass', { name: schoolClass.name })}>
                        <ClassTiles classId={schoolClass.id} />
                    </Section>
                    <ClassSubjects schoolClass={schoolClass} query={classSubjectsQuery} />
                </Fragment>
            ))}
        </>
    );
}

export default function ClassBookScreen(): ReactNode {
    const { t } = useI18n();
    const { role, staffId, schoolId } = useActiveStaff();
    const [chosenYearId, setChosenYearId] = useState<string>();
    const query = combineQueries({
        years: useYears(),
        classes: useClasses(),
        subjects: useSubjects({ teacherId: staffId }),
    });
    const yearFilter = chosenYearId ? { yearId: chosenYearId } : { currentYearOf: schoolId };
    const classSubjectsQuery = useSubjects(
        role === 'admin' ? yearFilter : { classTeacherId: staffId },
    );
    return (
        <Page wide title={t('classBook.title')}>
            <QueryView query={query}>
                {({ years, classes, subjects }) => {
                    const yearId = chosenYearId ?? findCurrentYear(years)?.id;
                    const isInYear = (row: { yearId: string }): boolean => row.yearId === yearId;
                    const yearPicker = (
                        <YearChip years={years} yearId={yearId} onChange={setChosenYearId} />
                    );
                    if (role === 'admin') {
                        return (
                            <AdminClasses
                                classes={classes.filter(isInYear)}
                                classSubjectsQuery={classSubjectsQuery}
                                yearPicker={yearPicker}
                            />
                        );
                    }
                    return (
                        <>
                            <Row spread wrap>
                                <Section title={t('classBook.mySubjects')} />
                                {yearPicker}
                            </Row>
                            <TeacherClasses
                                classes={classes.filter(isInYear)}
                                classSubjectsQuery={classSubjectsQuery}
                                subjects={subjects.filter(isInYear)}
                            />
                        </>
                    );
                }}
            </QueryView>
        </Page>
    );
}
