import {
    findBehaviourEntry,
    formatSurnameFirst,
    getTerm,
    groupBy,
    TERMS,
    type BehaviourEntry,
    type ConductEntry,
    type SchoolClass,
    type SchoolYear,
    type Student,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import BehaviourPill from '@/components/conduct/BehaviourPill';
import ChipGroup from '@/components/forms/ChipGroup';
import ConfirmButton from '@/components/forms/ConfirmButton';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import HeroCard from '@/components/ui/HeroCard';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import ProgressMeter from '@/components/ui/ProgressMeter';
import { useToday } from '@/hooks/use-clock';
import { useSave } from '@/hooks/use-save';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { conductApi, createBehaviourGrades } from '@/src/services/conductApi';
import BehaviourForm from './behaviour-form';

type Props = {
    schoolClass: SchoolClass;
    year: SchoolYear;
    students: Student[];
    entries: ConductEntry[];
};

export default function BehaviourList({ schoolClass, year, students, entries }: Props): ReactNode {
    const { t } = useI18n();
    const { role, staffId } = useActiveStaff();
    const gradeStudents = useSave(createBehaviourGrades, [conductApi.resource]);
    const currentTerm = getTerm(year, useToday());
    const [term, setTerm] = useState(currentTerm);
    const [editedStudent, setEditedStudent] = useState<Student | null>(null);

    const entriesByStudent = groupBy(entries, ({ studentId }) => studentId);
    const findEntry = ({ id }: Student): BehaviourEntry | undefined =>
        findBehaviourEntry(entriesByStudent.get(id) ?? [], term);
    const ungradedIds = students.filter((student) => !findEntry(student)).map(({ id }) => id);
    const gradedCount = students.length - ungradedIds.length;
    const progressLabel = t('conduct.gradedCount', { graded: gradedCount, total: students.length });
    const canGrade = year.isOpen && (role === 'admin' || schoolClass.classTeacherId === staffId);

    return (
        <>
            {currentTerm === 2 ? (
                <ChipGroup
                    label={t('conduct.behaviour')}
                    options={TERMS.map((value) => ({ value, label: t(`conduct.term${value}`) }))}
                    value={term}
                    onChange={setTerm}
                />
            ) : null}
            <HeroCard>
                <AppText variant="label" color="gold">
                    {t(`conduct.term${term}`)}
                </AppText>
                <AppText variant="title" color="heroText">
                    {progressLabel}
                </AppText>
                <ProgressMeter
                    onHero
                    label={progressLabel}
                    value={gradedCount}
                    max={students.length}
                />
                {canGrade && ungradedIds.length > 0 ? (
                    <ConfirmButton
                        compact
                        variant="primary"
                        destructive={false}
                        label={t('conduct.gradeRest')}
                        title={t('conduct.gradeRestTitle')}
                        message={t('conduct.gradeRestMessage', { count: ungradedIds.length })}
                        onConfirm={() =>
                            gradeStudents({ studentIds: ungradedIds, term, value: 'primjerno' })
                        }
                    />
                ) : (
                    <AppText variant="caption" color="heroMuted">
                        {t('conduct.notGradedHint')}
                    </AppText>
                )}
            </HeroCard>
            <ListCard>
                {students.map((student) => (
                    <ListRow
                        key={student.id}
                        title={formatSurnameFirst(student)}
                        subtitle={findEntry(student)?.reason}
                        leading={<Avatar name={student.fullName} />}
                        trailing={<BehaviourPill entry={findEntry(student)} />}
                        onPress={canGrade ? () => setEditedStudent(student) : undefined}
                    />
                ))}
            </ListCard>
            {editedStudent ? (
                <BehaviourForm
                    student={editedStudent}
                    term={term}
                    entries={entriesByStudent.get(editedStudent.id) ?? []}
                    onClose={() => setEditedStudent(null)}
                />
            ) : null}
        </>
    );
}
