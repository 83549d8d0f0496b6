import {
    createGradeDateSchema,
    GRADE_KIND_LABELS,
    gradeFormSchema,
    type RosterStudent,
    type SubjectGrade,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceField from '@/components/forms/ChoiceField';
import DateTimeField from '@/components/forms/DateTimeField';
import FormSheet from '@/components/forms/FormSheet';
import { listLabelOptions } from '@/components/forms/options';
import TextField from '@/components/forms/TextField';
import GradePicker from '@/components/grades/GradePicker';
import { parseDraftGrade } from '@/components/grades/rosterProps';
import Banner from '@/components/ui/Banner';
import { useToday } from '@/hooks/use-clock';
import type { SubjectBook } from '@/hooks/use-grades';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { gradesApi } from '@/src/services/gradesApi';

/** Without `grade`, the sheet adds one. */
type Props = {
    book: SubjectBook;
    student: RosterStudent;
    grade?: SubjectGrade;
    onClose: () => void;
};

export default function GradeForm({
    book: { subject, year },
    student,
    grade,
    onClose,
}: Props): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const kindOptions = listLabelOptions(GRADE_KIND_LABELS, useI18n().language);
    const { saveRow, deleteRow } = useRowActions(gradesApi, grade?.id);
    const form = useSchemaForm(
        gradeFormSchema.extend({ date: createGradeDateSchema(year, today) }),
        {
            value: grade ? String(grade.value) : '',
            kind: grade?.kind ?? 'oral',
            date: grade?.date ?? today,
            note: grade?.note ?? '',
        },
    );
    const { control } = form;
    const valueText = useWatch({ control, name: 'value' });
    return (
        <FormSheet
            eyebrow={student.fullName}
            title={t(grade ? 'classBook.entry.edit' : 'classBook.entry.newGrade')}
            form={form}
            onSubmit={(values) =>
                saveRow({ ...values, studentId: student.id, subjectId: subject.id })
            }
            onDelete={deleteRow}
            deleteMessage={t('classBook.entry.deleteMessage')}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="value"
                label={t('grades.grade')}
                placeholder="1–5"
                inputMode="numeric"
                autoComplete="off"
            />
            <GradePicker
                label={t('classBook.entry.pickGrade')}
                value={parseDraftGrade(valueText)}
                onSelect={(value) =>
                    form.setValue('value', String(value), {
                        shouldDirty: true,
                        shouldValidate: true,
                    })
                }
                skipsKeyboardFocus
            />
            <ChoiceField
                control={control}
                name="kind"
                label={t('common.kind')}
                options={kindOptions}
            />
            <DateTimeField
                control={control}
                name="date"
                mode="date"
                label={t('common.date')}
                minDate={year.startDate}
                maxDate={today}
            />
            <TextField
                control={control}
                name="note"
                label={t('classBook.entry.note')}
                hint={t('classBook.entry.noteHint')}
            />
            {grade ? <Banner tone="info" message={t('classBook.entry.editHint')} /> : null}
        </FormSheet>
    );
}
