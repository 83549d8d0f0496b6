import {
    MAX_ACTIVITY_MEETINGS,
    WEEKDAYS,
    type ActivityFormValues,
    type ActivityInput,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import DateTimeField from '@/components/forms/DateTimeField';
import { listWeekdayOptions } from '@/components/forms/options';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import RoundButton from '@/components/ui/RoundButton';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';

const NEW_MEETING = { weekday: 1, start: '14:00', end: '15:00', room: '' };

type Props = { control: Control<ActivityFormValues, unknown, ActivityInput> };

export default function MeetingFields({ control }: Props): ReactNode {
    const { t, language } = useI18n();
    const { fields, append, remove } = useFieldArray({ control, name: 'meetings' });
    const weekdayOptions = listWeekdayOptions(WEEKDAYS, language);
    return (
        <Section title={t('activities.meetings')}>
            {fields.map(({ id }, index) => (
                <Card key={id}>
                    <Row style={styles.weekdayRow}>
                        <Column grow>
                            <SelectField
                                control={control}
                                name={`meetings.${index}.weekday`}
                                label={t('common.day')}
                                options={weekdayOptions}
                            />
                        </Column>
                        <RoundButton
                            variant="plain"
                            icon="trash-can-outline"
                            label={t('activities.removeMeeting')}
                            onPress={() => remove(index)}
                        />
                    </Row>
                    <Row fill>
                        {(['start', 'end'] as const).map((name) => (
                            <Column key={name} grow>
                                <DateTimeField
                                    control={control}
                                    name={`meetings.${index}.${name}`}
                                    mode="time"
                                    label={t(`timetable.${name}`)}
                                />
                            </Column>
                        ))}
                    </Row>
                    <TextField
                        control={control}
                        name={`meetings.${index}.room`}
                        label={t('activities.fields.room')}
                    />
                </Card>
            ))}
            {fields.length < MAX_ACTIVITY_MEETINGS ? (
                <Button
                    compact
                    variant="secondary"
                    icon="plus"
                    label={t('activities.addMeeting')}
                    onPress={() => append(NEW_MEETING, { shouldFocus: false })}
                />
            ) : null}
            {fields.length === 0 ? (
                <TextField
                    control={control}
                    name="schedule"
                    label={t('activities.fields.schedule')}
                    hint={t('activities.fields.scheduleHint')}
                />
            ) : null}
        </Section>
    );
}

const styles = StyleSheet.create({
    weekdayRow: { alignItems: 'flex-end' },
});
