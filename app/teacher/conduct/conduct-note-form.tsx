import {
    CONDUCT_KIND_LABELS,
    conductEntrySchema,
    localizeText,
    type ConductKind,
    type ConductNote,
    type SchoolYear,
    type Student,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import ChipGroup from '@/components/forms/ChipGroup';
import DateTimeField from '@/components/forms/DateTimeField';
import FieldFrame from '@/components/forms/FieldFrame';
import FormSheet from '@/components/forms/FormSheet';
import { listStudentOptions } from '@/components/forms/options';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import Row from '@/components/layout/Row';
import Chip from '@/components/ui/Chip';
import { useToday } from '@/hooks/use-clock';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { conductApi } from '@/src/services/conductApi';

const NOTE_KINDS = ['commendation', 'measure'] as const;
const COMMENDATION_NAMES = ['oral', 'written', 'award'] as const;
const MEASURE_NAMES = [
    'warning',
    'teacherReprimand',
    'councilReprimand',
    'principalReprimand',
] as const;

type Props = {
    /** Undefined for a new entry. The student and the kind of a saved entry are fixed. */
    note?: ConductNote;
    students: Student[];
    year: SchoolYear;
    onClose: () => void;
};

export default function ConductNoteForm({ note, students, year, onClose }: Props): ReactNode {
    const { t, language } = useI18n();
    const today = useToday();
    const { saveRow, deleteRow } = useRowActions(conductApi, note?.id);
    const form = useSchemaForm(
        conductEntrySchema,
        note ?? { studentId: '', kind: 'commendation', value: '', reason: '', date: today },
    );
    const { control } = form;
    const [kind, value] = useWatch({ control, name: ['kind', 'value'] });
    const suggestedNames = (kind === 'measure' ? MEASURE_NAMES : COMMENDATION_NAMES).map((name) =>
        t(`conduct.names.${name}`),
    );

    function selectKind(newKind: ConductKind): void {
        form.setValue('kind', newKind);
        // A suggested name applies to one kind only.
        if (newKind !== kind && suggestedNames.includes(value)) form.setValue('value', '');
    }

    function selectName(name: string): void {
        form.setValue('value', name, { shouldDirty: true, shouldValidate: true });
    }

    return (
        <FormSheet
            title={t(note ? 'conduct.edit' : 'conduct.add')}
            eyebrow={students.find(({ id }) => id === note?.studentId)?.fullName}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            {note ? null : (
                <>
                    <SelectField
                        control={control}
                        name="studentId"
                        label={t('common.student')}
                        options={listStudentOptions(students)}
                    />
                    <FieldFrame label={t('common.kind')}>
                        <ChipGroup
                            label={t('common.kind')}
                            options={NOTE_KINDS.map((noteKind) => ({
                                value: noteKind,
                                label: localizeText(CONDUCT_KIND_LABELS[noteKind], language),
                            }))}
                            value={kind}
                            onChange={selectKind}
                        />
                    </FieldFrame>
                </>
            )}
            <TextField control={control} name="value" label={t('conduct.name')} />
            {value ? null : (
                <Row wrap>
                    {suggestedNames.map((name) => (
                        <Chip
                            key={name}
                            icon="plus"
                            label={name}
                            onPress={() => selectName(name)}
                        />
                    ))}
                </Row>
            )}
            <TextField multiline control={control} name="reason" label={t('conduct.reason')} />
            <DateTimeField
                control={control}
                name="date"
                mode="date"
                label={t('common.date')}
                minDate={year.startDate}
                maxDate={today}
            />
        </FormSheet>
    );
}
