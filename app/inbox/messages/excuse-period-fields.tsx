import type { SchoolYear } from '@zvono/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import DateTimeField from '@/components/forms/DateTimeField';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import { formatExcusePeriod } from '@/components/messages/excuseText';
import LessonNumberPicker from '@/components/messages/LessonNumberPicker';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import type { ExcuseFormValues } from './excuse-form-schema';

const DATE_FIELDS = ['fromDate', 'toDate'] as const;

type Props = {
    form: UseFormReturn<ExcuseFormValues, unknown, ExcuseFormValues>;
    year: SchoolYear | undefined;
    /** A prefilled period is shown as one line until the user asks to change it. */
    isPrefilled: boolean;
};

export default function ExcusePeriodFields({ form, year, isPrefilled }: Props): ReactNode {
    const { t, language } = useI18n();
    const [isExpanded, setIsExpanded] = useState(!isPrefilled);
    const { control, getValues, setValue } = form;
    const [fromDate, toDate, lessonNos] = useWatch({
        control,
        name: ['fromDate', 'toDate', 'lessonNos'],
    });

    useEffect(() => {
        if (fromDate > getValues('toDate')) setValue('toDate', fromDate);
    }, [fromDate, getValues, setValue]);

    if (!isExpanded) {
        return (
            <ListRow
                title={formatExcusePeriod(t, language, { fromDate, toDate, lessonNos })}
                subtitle={t('messages.excuse.period')}
                leading={<IconWell icon="calendar-check-outline" />}
                action={
                    <RoundButton
                        variant="well"
                        icon="pencil-outline"
                        label={t('messages.excuse.editPeriod')}
                        onPress={() => setIsExpanded(true)}
                    />
                }
            />
        );
    }
    return (
        <Column gap="sm" style={styles.fields}>
            <Row wrap fill>
                {DATE_FIELDS.map((name) => (
                    <View key={name} style={styles.dateField}>
                        <DateTimeField
                            mode="date"
                            control={control}
                            name={name}
                            label={t(`messages.excuse.${name}`)}
                            minDate={year?.startDate}
                            maxDate={year?.endDate}
                        />
                    </View>
                ))}
            </Row>
            {fromDate === toDate ? (
                <LessonNumberPicker
                    value={lessonNos}
                    onChange={(value) => setValue('lessonNos', value, { shouldDirty: true })}
                />
            ) : null}
        </Column>
    );
}

const styles = StyleSheet.create({
    fields: { paddingVertical: spacing.sm },
    dateField: { flexGrow: 1, flexBasis: 180 },
});
