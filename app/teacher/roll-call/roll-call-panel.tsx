import {
    getLessonsOnDate,
    isRollDue,
    LESSON_NUMBERS,
    type IsoDate,
    type Lesson,
    type RollLesson,
} from '@zvono/contract';
import { useEffect, useState, type ReactNode } from 'react';
import RollLessonChip, { type LessonChoice } from '@/components/absences/RollLessonChip';
import ChipGroup from '@/components/forms/ChipGroup';
import DateChip from '@/components/forms/DateChip';
import DiscardDialog from '@/components/layout/DiscardDialog';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import ScreenBody from '@/components/layout/ScreenBody';
import ScreenToolbar from '@/components/layout/ScreenToolbar';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { useSchoolClock } from '@/hooks/use-clock';
import { useActiveStaff } from '@/hooks/use-session';
import { useClassTimetable, useTeacherTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import type { ClassBookPanelProps } from '../class-book/panel-props';
import RollCallForm from './roll-call-form';

/** Without `choice`, the lesson comes from the timetable. */
type Selection = { date: IsoDate; choice?: LessonChoice };

function useSubjectLessons(
    subject: ClassBookPanelProps['subject'],
    date: IsoDate,
): QueryState<Lesson[]> {
    // Today has already loaded the teacher's own timetable.
    const isOwnSubject = subject.teacherId === useActiveStaff().staffId;
    const teacherTimetable = useTeacherTimetable();
    const classTimetable = useClassTimetable(isOwnSubject ? null : subject.classId);
    return mapQuery(isOwnSubject ? teacherTimetable : classTimetable, (timetable) =>
        getLessonsOnDate(timetable, date).filter(
            (lesson) => lesson.subjectId === subject.id && !lesson.cancelled,
        ),
    );
}

/** For a day on which the timetable has no lesson of the subject. */
function LessonNumberCard({ onSelect }: { onSelect: (lessonNo: number) => void }): ReactNode {
    const { t } = useI18n();
    const options = LESSON_NUMBERS.map((lessonNo) => ({
        value: lessonNo,
        label: t('timetable.lessonNo', { lessonNo }),
    }));
    return (
        <Card>
            <AppText variant="heading">{t('absences.roll.chooseLessonTitle')}</AppText>
            <AppText color="muted">{t('absences.roll.chooseLessonMessage')}</AppText>
            <ChipGroup
                label={t('common.lesson')}
                options={options}
                value={undefined}
                onChange={onSelect}
            />
        </Card>
    );
}

export default function RollCallPanel({ subject, onDirtyChange }: ClassBookPanelProps): ReactNode {
    const clock = useSchoolClock();
    // Fixed at mount, so that the bell does not switch the lesson under a half-taken roll.
    const [openedAt] = useState(clock);
    const [selection, setSelection] = useState<Selection>({ date: clock.date });
    const [blockedSelection, setBlockedSelection] = useState<Selection>();
    const [isDirty, setIsDirty] = useState(false);
    useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

    const { date } = selection;
    const lessonsQuery = useSubjectLessons(subject, date);
    const lessons = lessonsQuery.data ?? [];
    const latestStarted = lessons.filter((lesson) => isRollDue(lesson, openedAt)).at(-1);
    const choice = selection.choice ?? latestStarted ?? lessons.at(0);
    const changeSelection = isDirty ? setBlockedSelection : setSelection;
    const lesson: RollLesson | undefined = choice && {
        subjectId: subject.id,
        date,
        lessonNo: choice.lessonNo,
        studentId: choice.studentId ?? undefined,
    };

    function selectLessonNumber(lessonNo: number): void {
        setSelection({ date, choice: { lessonNo, studentId: null } });
    }

    return (
        <>
            <ScreenToolbar wide>
                <Row wrap>
                    <DateChip
                        value={date}
                        today={clock.date}
                        maxDate={clock.date}
                        onChange={(newDate) => changeSelection({ date: newDate })}
                    />
                    <RollLessonChip
                        lessons={lessons}
                        value={choice}
                        onChange={(newChoice) => changeSelection({ date, choice: newChoice })}
                    />
                </Row>
            </ScreenToolbar>
            {lesson ? (
                <RollCallForm
                    key={JSON.stringify(lesson)}
                    lesson={lesson}
                    onDirtyChange={setIsDirty}
                />
            ) : (
                <ScreenBody wide>
                    <QueryView query={lessonsQuery}>
                        {() => <LessonNumberCard onSelect={selectLessonNumber} />}
                    </QueryView>
                </ScreenBody>
            )}
            {blockedSelection ? (
                <DiscardDialog
                    onDiscard={() => setSelection(blockedSelection)}
                    onClose={() => setBlockedSelection(undefined)}
                />
            ) : null}
        </>
    );
}
