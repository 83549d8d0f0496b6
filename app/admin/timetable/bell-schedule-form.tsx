import {
    bellScheduleSchema,
    LESSON_NUMBERS,
    movePeriod,
    suggestNextPeriod,
    suggestPeriods,
    type BellSchedule,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import DateTimeField from '@/components/forms/DateTimeField';
import FieldPair from '@/components/forms/FieldPair';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import Button from '@/components/ui/Button';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { bellSchedulesApi } from '@/src/services/timetableApi';

const MORNING_START = '08:00';
const AFTERNOON_START = '13:30';
const SUGGESTED_PERIOD_COUNT = 6;
const MOVE_STEP_MINUTES = 5;

type Props = {
    schedule?: BellSchedule;
    /** A school's first schedule is suggested as a morning, and later ones as an afternoon. */
    isFirst: boolean;
    onClose: () => void;
};

export default function BellScheduleForm({ schedule, isFirst, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { schoolId } = useMembership();
    const { saveRow, deleteRow } = useRowActions(bellSchedulesApi, schedule?.id);
    const form = useSchemaForm(bellScheduleSchema, {
        schoolId,
        name:
            schedule?.name ??
            t(isFirst ? 'timetableSetup.bells.morning' : 'timetableSetup.bells.afternoon'),
        periods:
            schedule?.periods ??
            suggestPeriods(isFirst ? MORNING_START : AFTERNOON_START, SUGGESTED_PERIOD_COUNT),
    });
    const { control } = form;
    const { fields, append, remove, replace } = useFieldArray({ control, name: 'periods' });
    const periods = useWatch({ control, name: 'periods' });
    const hasEmptyTime = periods.some(({ start, end }) => !start || !end);

    function movePeriods(minuteCount: number): void {
        replace(periods.map((period) => movePeriod(period, minuteCount)));
    }

    return (
        <FormSheet
            form={form}
            title={t(schedule ? 'timetableSetup.bells.edit' : 'timetableSetup.bells.new')}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <TextField control={control} name="name" label={t('timetableSetup.name')} />
            <FieldPair>
                <Button
                    compact
                    variant="secondary"
                    label={t('timetableSetup.bells.earlier', { minutes: MOVE_STEP_MINUTES })}
                    disabled={hasEmptyTime}
                    onPress={() => movePeriods(-MOVE_STEP_MINUTES)}
                />
                <Button
                    compact
                    variant="secondary"
                    label={t('timetableSetup.bells.later', { minutes: MOVE_STEP_MINUTES })}
                    disabled={hasEmptyTime}
                    onPress={() => movePeriods(MOVE_STEP_MINUTES)}
                />
            </FieldPair>
            {fields.map((field, index) => (
                <FieldPair key={field.id}>
                    <DateTimeField
                        control={control}
                        name={`periods.${index}.start`}
                        mode="time"
                        label={t('timetableSetup.bells.periodStart', { lessonNo: index + 1 })}
                    />
                    <DateTimeField
                        control={control}
                        name={`periods.${index}.end`}
                        mode="time"
                        label={t('timetableSetup.bells.periodEnd', { lessonNo: index + 1 })}
                    />
                </FieldPair>
            ))}
            <FieldPair>
                <Button
                    compact
                    variant="secondary"
                    icon="minus"
                    label={t('timetableSetup.bells.removePeriod')}
                    disabled={fields.length === 1}
                    onPress={() => remove(fields.length - 1)}
                />
                <Button
                    compact
                    variant="secondary"
                    icon="plus"
                    label={t('timetableSetup.bells.addPeriod')}
                    disabled={hasEmptyTime || fields.length === LESSON_NUMBERS.length}
                    onPress={() => append(suggestNextPeriod(periods[periods.length - 1]))}
                />
            </FieldPair>
        </FormSheet>
    );
}
