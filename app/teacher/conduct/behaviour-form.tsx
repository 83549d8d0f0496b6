import {
    BEHAVIOUR_GRADE_LABELS,
    conductEntrySchema,
    findBehaviourEntry,
    listConductNotes,
    type ConductEntry,
    type Student,
    type Term,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import ConductNoteCard from '@/components/conduct/ConductNoteCard';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import { listLabelOptions } from '@/components/forms/options';
import TextField from '@/components/forms/TextField';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { conductApi } from '@/src/services/conductApi';

type Props = {
    student: Student;
    term: Term;
    /** The student's entries of the year. */
    entries: ConductEntry[];
    onClose: () => void;
};

export default function BehaviourForm({ student, term, entries, onClose }: Props): ReactNode {
    const { t, language } = useI18n();
    const today = useToday();
    const entry = findBehaviourEntry(entries, term);
    const { saveRow, deleteRow } = useRowActions(conductApi, entry?.id);
    const termNotes = listConductNotes(entries).filter((note) => note.term === term);
    const form = useSchemaForm(conductEntrySchema, {
        studentId: student.id,
        kind: 'behaviourGrade',
        term,
        date: today,
        value: entry?.value ?? '',
        reason: entry?.reason ?? '',
    });
    return (
        <FormSheet
            title={student.fullName}
            eyebrow={t(`conduct.term${term}`)}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <ChoiceField
                control={form.control}
                name="value"
                label={t('conduct.behaviour')}
                options={listLabelOptions(BEHAVIOUR_GRADE_LABELS, language)}
            />
            <TextField
                multiline
                control={form.control}
                name="reason"
                label={t('conduct.optionalReason')}
            />
            {termNotes.length > 0 ? (
                <Section title={t('conduct.notes')}>
                    {termNotes.map((note) => (
                        <ConductNoteCard key={note.id} note={note} />
                    ))}
                </Section>
            ) : null}
        </FormSheet>
    );
}
