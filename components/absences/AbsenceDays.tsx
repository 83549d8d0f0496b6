import {
    capitalizeText,
    findExcuse,
    groupAbsencesByDate,
    type Absence,
    type Excuse,
    type Timetable,
} from '@zvono/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Divider from '@/components/ui/Divider';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Section from '../ui/Section';
import AbsenceRow from './AbsenceRow';

const DAYS_PER_PAGE = 15;

export type AbsenceDaysProps = {
    absences: Absence[];
    excuses: Excuse[];
    timetable?: Timetable;
    onOpen: (absence: Absence) => void;
    /** The button below one day's absences, or null. */
    renderAction: (absences: Absence[]) => ReactNode;
};

export default function AbsenceDays({
    absences,
    excuses,
    timetable,
    onOpen,
    renderAction,
}: AbsenceDaysProps): ReactNode {
    const { t, formatDate } = useI18n();
    const [dayLimit, setDayLimit] = useState(DAYS_PER_PAGE);
    const days = groupAbsencesByDate(absences);
    const shownDays = useProgressiveList(days.slice(0, dayLimit), 1);
    return (
        <>
            {shownDays.map((day) => {
                const action = renderAction(day.absences);
                return (
                    <Section
                        key={day.key}
                        title={capitalizeText(formatDate(day.key, 'longWithWeekday'))}
                    >
                        <Card style={styles.card}>
                            {day.absences.map((absence, index) => (
                                <Fragment key={absence.id}>
                                    {index > 0 ? <Divider /> : null}
                                    <AbsenceRow
                                        absence={absence}
                                        timetable={timetable}
                                        hasExcuse={findExcuse(excuses, absence) !== undefined}
                                        onPress={() => onOpen(absence)}
                                    />
                                </Fragment>
                            ))}
                            {action ? <View style={styles.action}>{action}</View> : null}
                        </Card>
                    </Section>
                );
            })}
            {shownDays.length === dayLimit && days.length > dayLimit ? (
                <Button
                    variant="secondary"
                    label={t('absences.showEarlier')}
                    onPress={() => setDayLimit(dayLimit + DAYS_PER_PAGE)}
                />
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xxs },
    action: { paddingTop: spacing.xxs, paddingBottom: spacing.sm },
});
