import {
    dayExceptionSchema,
    Refusal,
    SCHOOL_WEEKDAYS,
    type DayException,
    type DayExceptionInput,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceField from '@/components/forms/ChoiceField';
import DateTimeField from '@/components/forms/DateTimeField';
import FormSheet from '@/components/forms/FormSheet';
import { listWeekdayOptions } from '@/components/forms/options';
import TextField from '@/components/forms/TextField';
import Banner from '@/components/ui/Banner';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { dayExceptionsApi } from '@/src/services/timetableApi';

const KINDS = ['holiday', 'makeUpDay'] as const;

type Props = { exception?: DayException; onClose: () => void };

export default function DayExceptionForm({ exception, onClose }: Props): ReactNode {
    const { t, language } = useI18n();
    const { schoolId } = useMembership();
    const { saveRow, deleteRow } = useRowActions(dayExceptionsApi, exception?.id);
    const [kind, setKind] = useState<(typeof KINDS)[number]>(
        exception?.followsWeekday ? 'makeUpDay' : 'holiday',
    );
    const form = useSchemaForm(dayExceptionSchema, { schoolId, name: '', ...exception });
    const { control } = form;
    const startDate = useWatch({ control, name: 'startDate' });
    const isHoliday = kind === 'holiday';

    function saveException(values: DayExceptionInput): Promise<unknown> {
        if (!isHoliday && !values.followsWeekday)
            throw new Refusal('required', { field: 'followsWeekday' });
        const input = isHoliday
            ? { ...values, followsWeekday: null }
            : { ...values, endDate: values.startDate };
        return saveRow(input);
    }

    return (
        <FormSheet
            form={form}
            title={t(`calendar.kinds.${kind}`)}
            onSubmit={saveException}
            onDelete={deleteRow}
            deleteMessage={t('timetableSetup.days.deleteMessage')}
            onClose={onClose}
        >
            <SegmentedControl
                options={KINDS.map((value) => ({ value, label: t(`calendar.kinds.${value}`) }))}
                value={kind}
                onChange={setKind}
            />
            <TextField
                control={control}
                name="name"
                label={t('timetableSetup.name')}
                placeholder={t(`timetableSetup.days.examples.${kind}`)}
            />
            <DateTimeField
                control={control}
                name="startDate"
                mode="date"
                label={t(isHoliday ? 'calendar.firstDay' : 'common.date')}
            />
            {isHoliday ? (
                <DateTimeField
                    control={control}
                    name="endDate"
                    mode="date"
                    minDate={startDate}
                    label={t('calendar.lastDay')}
                    hint={t('timetableSetup.days.lastDayHint')}
                />
            ) : (
                <ChoiceField
                    control={control}
                    name="followsWeekday"
                    label={t('timetableSetup.days.follows')}
                    options={listWeekdayOptions(SCHOOL_WEEKDAYS, language)}
                />
            )}
            <Banner tone="info" icon="bell-outline" message={t('timetableSetup.days.alertHint')} />
        </FormSheet>
    );
}
