import {
    formatAverage,
    summarizePeriod,
    type RosterStudent,
    type SubjectGrade,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import FinalGradeList from '@/components/grades/FinalGradeList';
import GradeHistory from '@/components/grades/GradeHistory';
import GradeRow from '@/components/grades/GradeRow';
import Row from '@/components/layout/Row';
import Sheet from '@/components/layout/Sheet';
import { ALL_PERIODS } from '@/components/school/PeriodControl';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import ListCard from '@/components/ui/ListCard';
import Section from '@/components/ui/Section';
import StatTile from '@/components/ui/StatTile';
import type { SubjectBook } from '@/hooks/use-grades';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import GradeForm from './grade-form';

type Props = { book: SubjectBook; student: RosterStudent; onClose: () => void };

export default function StudentGradesSheet({ book, student, onClose }: Props): ReactNode {
    const { t, language } = useI18n();
    const { role, staffId, timeZone } = useActiveStaff();
    const [editor, setEditor] = useState<{ grade?: SubjectGrade } | null>(null);
    const { subject, year, staffNames, canGrade } = book;

    const gradeRows = [...student.grades].reverse().map((grade) => {
        const canEdit = year.isOpen && (role === 'admin' || grade.createdBy === staffId);
        return (
            <GradeRow
                key={grade.id}
                grade={grade}
                teacherName={staffNames[grade.createdBy]}
                trailing={<Icon name={canEdit ? 'pencil-outline' : 'lock-outline'} color="muted" />}
                onPress={canEdit ? () => setEditor({ grade }) : undefined}
            />
        );
    });
    return (
        <Sheet
            eyebrow={subject.name}
            title={student.fullName}
            onClose={onClose}
            footer={
                canGrade ? (
                    <Button
                        icon="plus"
                        label={t('classBook.entry.add')}
                        onPress={() => setEditor({})}
                    />
                ) : null
            }
        >
            <Row wrap fill>
                {ALL_PERIODS.map((period) => (
                    <StatTile
                        key={period}
                        label={t(`common.periods.${period}`)}
                        value={formatAverage(
                            summarizePeriod(student, year, period).average,
                            language,
                        )}
                    />
                ))}
            </Row>
            <FinalGradeList finalGrades={student.finalGrades} />
            {gradeRows.length > 0 ? (
                <ListCard>{gradeRows}</ListCard>
            ) : (
                <AppText color="muted">{t('grades.empty')}</AppText>
            )}
            {student.changes.length > 0 ? (
                <Section title={t('grades.history.title')}>
                    <GradeHistory
                        changes={student.changes}
                        staffNames={staffNames}
                        timeZone={timeZone}
                    />
                </Section>
            ) : null}
            {editor ? (
                <GradeForm
                    book={book}
                    student={student}
                    grade={editor.grade}
                    onClose={() => setEditor(null)}
                />
            ) : null}
        </Sheet>
    );
}
