import {
    TEST_KIND_LABELS,
    testAnnouncementSchema,
    type IsoDate,
    type Subject,
    type TestAnnouncement,
    type TestAnnouncementInput,
    type Timetable,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import ChoiceField from '@/components/forms/ChoiceField';
import ConfirmButton from '@/components/forms/ConfirmButton';
import FormSheet from '@/components/forms/FormSheet';
import { listLabelOptions } from '@/components/forms/options';
import { submitForm } from '@/components/forms/submitForm';
import TextField from '@/components/forms/TextField';
import TestDatePicker from '@/components/tests/TestDatePicker';
import TestDaySummary from '@/components/tests/TestDaySummary';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useToday } from '@/hooks/use-clock';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { convertToApiError } from '@/src/services/apiError';
import { testsApi } from '@/src/services/testsApi';
import { joinDetails } from '@/src/utils/text';
import { showSuccess } from '@/src/utils/toast';

type Props = {
    subject: Subject;
    /** Undefined for a new test. */
    test?: TestAnnouncement;
    classTests: TestAnnouncement[];
    timetable: Timetable;
    onClose: () => void;
};

export default function TestForm({
    subject,
    test,
    classTests,
    timetable,
    onClose,
}: Props): ReactNode {
    const { t, language, formatDate } = useI18n();
    const today = useToday();
    const { saveRow, deleteRow } = useRowActions(testsApi, test?.id);
    const [offeredDate, setOfferedDate] = useState<IsoDate>();
    const form = useSchemaForm(
        testAnnouncementSchema,
        test ?? { subjectId: subject.id, kind: 'test', topic: '', date: '' },
    );
    const {
        field: { value: date, onChange: setDate },
        fieldState: { error: dateError },
    } = useController({ control: form.control, name: 'date' });

    const otherTests = classTests.filter(({ id }) => id !== test?.id);
    const plan = {
        timetable,
        subjectId: subject.id,
        testDates: otherTests.map((other) => other.date),
    };
    const sameDaySubjectNames = otherTests
        .filter((other) => other.date === date)
        .map((other) => other.subjectName);
    const successMessage = t(test ? 'common.saved' : 'tests.announced');

    function saveTest(input: TestAnnouncementInput): Promise<TestAnnouncement> {
        return saveRow(input).catch((error: unknown) => {
            setOfferedDate(convertToApiError(error).params?.nextDate?.toString());
            throw error;
        });
    }

    function saveForDate(freeDate: IsoDate): Promise<unknown> {
        form.setValue('date', freeDate);
        return submitForm(form, async (input) => {
            await saveTest(input);
            onClose();
            showSuccess(successMessage);
        });
    }

    async function cancelTest(): Promise<void> {
        await deleteRow?.();
        onClose();
        showSuccess(t('tests.cancelled'));
    }

    return (
        <FormSheet
            title={t(test ? 'tests.edit' : 'tests.announce')}
            eyebrow={joinDetails(subject.className, subject.name)}
            form={form}
            onSubmit={saveTest}
            successMessage={successMessage}
            onDelete={test && test.date < today ? deleteRow : undefined}
            onClose={onClose}
        >
            <ChoiceField
                control={form.control}
                name="kind"
                label={t('common.kind')}
                options={listLabelOptions(TEST_KIND_LABELS, language)}
            />
            <TextField control={form.control} name="topic" label={t('tests.topic')} />
            {dateError?.message ? (
                <Banner
                    tone="danger"
                    icon="alert-circle-outline"
                    message={date ? dateError.message : t('common.chooseDate')}
                >
                    {offeredDate ? (
                        <Button
                            compact
                            icon="calendar-arrow-right"
                            label={t('tests.saveForDate', {
                                date: formatDate(offeredDate, 'shortWithWeekday'),
                            })}
                            onPress={() => saveForDate(offeredDate)}
                        />
                    ) : null}
                </Banner>
            ) : null}
            <TestDatePicker plan={plan} today={today} value={date} onChange={setDate} />
            {dateError ? null : (
                <TestDaySummary plan={plan} date={date} subjectNames={sameDaySubjectNames} />
            )}
            {test && test.date >= today ? (
                <ConfirmButton
                    compact
                    icon="calendar-remove-outline"
                    label={t('tests.cancel')}
                    title={t('tests.cancelTitle')}
                    message={t('tests.cancelMessage')}
                    onConfirm={cancelTest}
                />
            ) : null}
        </FormSheet>
    );
}
