import {
    addDays,
    classShiftSchema,
    findBellSchedule,
    getWeekRotation,
    type IsoDate,
    type SchoolClass,
    type Timetable,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import { listNameOptions } from '@/components/forms/options';
import QueryView from '@/components/layout/QueryView';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useCurrentClasses } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { saveClassShift } from '@/src/services/timetableApi';
import { combineQueries, type QueryState } from '@/src/utils/queryState';

type ClassProps = { timetable: Timetable; schoolClass: SchoolClass; today: IsoDate };

function ClassShiftForm({
    timetable,
    schoolClass,
    today,
    onClose,
}: ClassProps & { onClose: () => void }): ReactNode {
    const { t } = useI18n();
    const saveShift = useSave(saveClassShift, ['class-shifts']);
    const shift = timetable.shifts.find(({ classId }) => classId === schoolClass.id);
    const form = useSchemaForm(classShiftSchema, {
        weekAScheduleId: shift?.weekAScheduleId,
        weekBScheduleId: shift?.weekBScheduleId,
    });
    const options = listNameOptions(timetable.bellSchedules);
    return (
        <FormSheet
            form={form}
            eyebrow={schoolClass.name}
            title={t('timetableSetup.bells.shifts')}
            onSubmit={(values) => saveShift({ ...values, classId: schoolClass.id })}
            onClose={onClose}
        >
            <ChoiceField
                control={form.control}
                name={`week${getWeekRotation(today)}ScheduleId`}
                label={t('timetable.thisWeek')}
                options={options}
            />
            <ChoiceField
                control={form.control}
                name={`week${getWeekRotation(addDays(today, 7))}ScheduleId`}
                label={t('timetable.nextWeek')}
                hint={t('timetableSetup.bells.shiftHint')}
                options={options}
            />
        </FormSheet>
    );
}

function ClassShiftRow(props: ClassProps): ReactNode {
    const { timetable, schoolClass, today } = props;
    const { t } = useI18n();
    const [isFormOpen, setIsFormOpen] = useState(false);
    const [current, next] = [today, addDays(today, 7)].map(
        (date) => findBellSchedule(timetable, schoolClass.id, getWeekRotation(date))?.name,
    );
    const isAlternating = current !== next;
    return (
        <>
            <ListRow
                leading={
                    <IconWell
                        icon={isAlternating ? 'swap-horizontal' : 'clock-outline'}
                        tone={isAlternating ? 'info' : 'gold'}
                    />
                }
                title={schoolClass.name}
                subtitle={
                    isAlternating
                        ? t('timetableSetup.bells.alternating', { current, next })
                        : current
                }
                onPress={() => setIsFormOpen(true)}
            />
            {isFormOpen ? <ClassShiftForm {...props} onClose={() => setIsFormOpen(false)} /> : null}
        </>
    );
}

type Props = { timetableQuery: QueryState<Timetable> };

export default function ClassShifts({ timetableQuery }: Props): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const query = combineQueries({
        timetable: timetableQuery,
        classes: useCurrentClasses(),
    });
    if (query.data?.classes.length === 0) return null;
    return (
        <Section title={t('timetableSetup.bells.shifts')}>
            <QueryView query={query} hideStaleBanner>
                {({ timetable, classes }) => (
                    <ListCard initialRowCount={3}>
                        {classes.map((schoolClass) => (
                            <ClassShiftRow
                                key={schoolClass.id}
                                timetable={timetable}
                                schoolClass={schoolClass}
                                today={today}
                            />
                        ))}
                    </ListCard>
                )}
            </QueryView>
        </Section>
    );
}
