import { splitTestsByDate, type Subject, type TestAnnouncement } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import AfterFirstFrame from '@/components/layout/AfterFirstFrame';
import QueryView from '@/components/layout/QueryView';
import ScreenBody from '@/components/layout/ScreenBody';
import SplitColumns from '@/components/layout/SplitColumns';
import ClassLoadCard from '@/components/tests/ClassLoadCard';
import TestSection from '@/components/tests/TestSection';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/use-clock';
import { useSubjectBook } from '@/hooks/use-grades';
import { useTests } from '@/hooks/use-tests';
import { useClassTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { combineQueries } from '@/src/utils/queryState';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import type { ClassBookPanelProps } from '../class-book/panel-props';
import TestForm from './test-form';

const TESTS_PER_SCREEN = 3;

type ListProps = {
    subject: Subject;
    tests: TestAnnouncement[];
    /** Undefined for a caller who can only read. */
    onEdit?: (test: TestAnnouncement) => void;
};

function ClassTests({ subject, tests, onEdit }: ListProps): ReactNode {
    const { t } = useI18n();
    const today = useToday();

    const own = splitTestsByDate(
        tests.filter(({ subjectId }) => subjectId === subject.id),
        today,
    );
    const others = splitTestsByDate(
        tests.filter(({ subjectId }) => subjectId !== subject.id),
        today,
    );
    const upcomingTests = useProgressiveList(own.upcoming, TESTS_PER_SCREEN);
    const pastTests = useProgressiveList(
        own.past,
        Math.max(0, TESTS_PER_SCREEN - own.upcoming.length),
    );
    const ownTests = (
        <>
            <ClassLoadCard
                className={subject.className}
                testDates={tests.map(({ date }) => date)}
                today={today}
            />
            {own.upcoming.length === 0 ? (
                <EmptyState
                    icon="file-document-edit-outline"
                    title={t('tests.noUpcoming')}
                    message={t(onEdit ? 'tests.noSubjectTestsHint' : 'tests.noUpcomingHint')}
                />
            ) : null}
            <TestSection
                title={t('tests.upcoming')}
                tests={upcomingTests}
                today={today}
                onSelect={onEdit}
            />
            <TestSection
                title={t('tests.past')}
                tests={pastTests}
                today={today}
                onSelect={onEdit}
            />
        </>
    );
    return (
        <SplitColumns
            first={ownTests}
            second={
                <AfterFirstFrame>
                    <TestSection
                        title={t('tests.otherSubjects')}
                        tests={others.upcoming}
                        today={today}
                    />
                </AfterFirstFrame>
            }
        />
    );
}

export default function TestsPanel({ subject }: ClassBookPanelProps): ReactNode {
    const { t } = useI18n();
    const query = combineQueries({
        tests: useTests({ classId: subject.classId }),
        timetable: useClassTimetable(subject.classId),
    });
    const [editor, setEditor] = useState<{ test?: TestAnnouncement } | null>(null);
    const canEdit = useSubjectBook(subject.id).data?.canGrade;

    const footer = canEdit ? (
        <Button
            icon="plus"
            label={t('tests.announce')}
            disabled={!query.data}
            onPress={() => setEditor({})}
        />
    ) : null;
    return (
        <ScreenBody wide footer={footer}>
            <QueryView query={query}>
                {({ tests, timetable }) => (
                    <>
                        <ClassTests
                            subject={subject}
                            tests={tests}
                            onEdit={canEdit ? (test) => setEditor({ test }) : undefined}
                        />
                        {editor ? (
                            <TestForm
                                subject={subject}
                                test={editor.test}
                                classTests={tests}
                                timetable={timetable}
                                onClose={() => setEditor(null)}
                            />
                        ) : null}
                    </>
                )}
            </QueryView>
        </ScreenBody>
    );
}
