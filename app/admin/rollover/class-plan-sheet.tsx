import {
    formatSurnameFirst,
    nextClassSchema,
    suggestNextClassName,
    type PlannedClass,
    type YearDecision,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import Row from '@/components/layout/Row';
import Sheet from '@/components/layout/Sheet';
import DecisionPill from '@/components/rollover/DecisionPill';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import StudentDecisionSheet from './student-decision-sheet';

type NameFormProps = { name: string; onSubmit: (name: string) => void; onClose: () => void };

function NextClassNameForm({ name, onSubmit, onClose }: NameFormProps): ReactNode {
    const { t } = useI18n();
    const form = useSchemaForm(nextClassSchema, { name });
    return (
        <FormSheet
            title={t('rollover.nextClass')}
            form={form}
            submitLabel={t('common.done')}
            successMessage={t('rollover.planUpdated')}
            onSubmit={(values) => onSubmit(values.name)}
            onClose={onClose}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('setup.classes.name')}
                autoCorrect={false}
            />
        </FormSheet>
    );
}

type Props = {
    plannedClass: PlannedClass;
    isFirstRun: boolean;
    nextClassNames: string[];
    /** `id` is that of the class or of one of its students. */
    onDecide: (id: string, decision: YearDecision) => void;
    onClose: () => void;
};

export default function ClassPlanSheet({
    plannedClass,
    isFirstRun,
    nextClassNames,
    onDecide,
    onClose,
}: Props): ReactNode {
    const { t } = useI18n();
    const [isNameFormOpen, setIsNameFormOpen] = useState(false);
    const [selectedStudentId, setSelectedStudentId] = useState<string | null>(null);
    const { id, name, decision, students } = plannedClass;
    const selectedStudent = students.find((student) => student.id === selectedStudentId);
    const nextName =
        'className' in decision ? decision.className : (suggestNextClassName(name) ?? name);

    return (
        <Sheet
            title={name}
            eyebrow={t('common.studentCount', { count: students.length })}
            footer={<Button label={t('common.done')} onPress={onClose} />}
            onClose={onClose}
        >
            {isFirstRun ? (
                <Row wrap role="radiogroup" aria-label={t('rollover.nextClass')}>
                    <Chip
                        icon="pencil-outline"
                        label={t('rollover.becomes', { name: nextName })}
                        selected={decision.outcome === 'promoted'}
                        onPress={() => setIsNameFormOpen(true)}
                    />
                    <Chip
                        label={t('rollover.outcomes.graduated')}
                        selected={decision.outcome === 'graduated'}
                        onPress={() => onDecide(id, { outcome: 'graduated' })}
                    />
                </Row>
            ) : null}
            {students.length > 0 ? (
                <ListCard>
                    {students.map((student) => (
                        <ListRow
                            key={student.id}
                            title={formatSurnameFirst(student)}
                            subtitle={student.hasFailingGrade ? t('rollover.failingGrade') : null}
                            trailing={<DecisionPill decision={student.decision} />}
                            onPress={() => setSelectedStudentId(student.id)}
                        />
                    ))}
                </ListCard>
            ) : null}
            {isNameFormOpen ? (
                <NextClassNameForm
                    name={nextName}
                    onSubmit={(className) => onDecide(id, { outcome: 'promoted', className })}
                    onClose={() => setIsNameFormOpen(false)}
                />
            ) : null}
            {selectedStudent ? (
                <StudentDecisionSheet
                    student={selectedStudent}
                    defaultClassNames={{ promoted: nextName, repeated: name }}
                    nextClassNames={nextClassNames}
                    onDecide={(studentDecision) => onDecide(selectedStudent.id, studentDecision)}
                    onClose={() => setSelectedStudentId(null)}
                />
            ) : null}
        </Sheet>
    );
}
