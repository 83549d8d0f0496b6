import {
    calendarEventFormSchema,
    convertSpanToEventTimes,
    getEventSpan,
    type CalendarEvent,
    type CalendarEventFormOutput,
    type IsoDate,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import DateTimeField from '@/components/forms/DateTimeField';
import FieldPair from '@/components/forms/FieldPair';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import SwitchField from '@/components/forms/SwitchField';
import TextField from '@/components/forms/TextField';
import Button from '@/components/ui/Button';
import type { Option } from '@/components/ui/option';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { calendarEventsApi } from '@/src/services/calendarApi';
import ReminderHint from './reminder-hint';

export type EditableKind = 'event' | 'reminder';

type Props = {
    kind: EditableKind;
    /** The event to edit. Without it the form adds one on `date`. */
    event?: CalendarEvent;
    date: IsoDate;
    classOptions: Option<string>[];
    onSaved: (startDate: IsoDate) => void;
    onClose: () => void;
};

export default function EventForm({
    kind,
    event,
    date,
    classOptions,
    onSaved,
    onClose,
}: Props): ReactNode {
    const { t } = useI18n();
    const account = useAccount();
    const { schoolId, timeZone } = useMembership();
    const { saveRow, deleteRow } = useRowActions(calendarEventsApi, event?.id);

    const initialSpan = event
        ? getEventSpan(event, timeZone)
        : { startDate: date, endDate: date, startTime: null, endTime: null };
    const form = useSchemaForm(calendarEventFormSchema, {
        ...initialSpan,
        title: event?.title ?? '',
        description: event?.description ?? '',
        classId: event?.classId ?? null,
        allDay: event?.allDay ?? true,
        multiDay: initialSpan.startDate !== initialSpan.endDate,
    });
    const { control } = form;
    const [allDay, multiDay, startDate, endTime] = useWatch({
        control,
        name: ['allDay', 'multiDay', 'startDate', 'endTime'],
    });

    async function saveEvent({ span, ...details }: CalendarEventFormOutput): Promise<void> {
        const input = { ...details, ...convertSpanToEventTimes(span, timeZone) };
        const ownerProfileId = kind === 'reminder' ? account.id : null;
        await saveRow({ ...input, schoolId, ownerProfileId });
        onSaved(span.startDate);
    }

    return (
        <FormSheet
            form={form}
            eyebrow={kind === 'reminder' ? t('calendar.private') : undefined}
            title={t(event ? `calendar.edit.${kind}` : `calendar.new.${kind}`)}
            onSubmit={saveEvent}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <TextField control={control} name="title" label={t('calendar.eventTitle')} />
            {kind === 'event' ? (
                <SelectField
                    control={control}
                    name="classId"
                    label={t('calendar.audience')}
                    options={[{ value: null, label: t('common.wholeSchool') }, ...classOptions]}
                />
            ) : null}
            <DateTimeField
                control={control}
                name="startDate"
                mode="date"
                label={t(multiDay ? 'calendar.firstDay' : 'common.date')}
            />
            <SwitchField control={control} name="multiDay" label={t('calendar.multiDay')} />
            {multiDay ? (
                <DateTimeField
                    control={control}
                    name="endDate"
                    mode="date"
                    minDate={startDate}
                    label={t('calendar.lastDay')}
                />
            ) : null}
            <SwitchField control={control} name="allDay" label={t('calendar.allDay')} />
            {allDay ? null : (
                <FieldPair>
                    <DateTimeField
                        control={control}
                        name="startTime"
                        mode="time"
                        label={t('timetable.start')}
                        hint={t('calendar.schoolTime')}
                    />
                    <DateTimeField
                        control={control}
                        name="endTime"
                        mode="time"
                        label={t('timetable.end')}
                        hint={multiDay ? undefined : t('calendar.optional')}
                    />
                </FieldPair>
            )}
            {/* A phone's time picker cannot be cleared. */}
            {endTime && !allDay && !multiDay ? (
                <Button
                    variant="text"
                    label={t('calendar.removeEnd')}
                    onPress={() => form.setValue('endTime', null, { shouldDirty: true })}
                />
            ) : null}
            {kind === 'reminder' ? <ReminderHint allDay={allDay} /> : null}
            <TextField
                control={control}
                name="description"
                label={t('calendar.description')}
                multiline
            />
        </FormSheet>
    );
}
