import {
    findExcuse,
    formatSurnameFirst,
    groupAbsencesByDate,
    groupBy,
    type Absence,
    type Excuse,
    type PersonName,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PendingDay from '@/components/absences/PendingDay';
import Column from '@/components/layout/Column';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import ExcuseNote from '../../inbox/messages/excuse-note';
import DecisionButtons from './decision-buttons';

type Props = { student: PersonName; absences: Absence[]; excuses: Excuse[]; canDecide: boolean };

export default function PendingStudentCard({
    student,
    absences,
    excuses,
    canDecide,
}: Props): ReactNode {
    const { t } = useI18n();
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const [isExpanded, setIsExpanded] = useState(false);
    const selectedAbsences = absences.filter(({ id }) => selectedIds.includes(id));
    const hasSelection = selectedAbsences.length > 0;
    const days = groupAbsencesByDate(absences);
    const absencesByExcuse = groupBy(absences, (absence) => findExcuse(excuses, absence));

    // A week of illness would push the decision buttons far below the fold.
    const hasLessonToggles = isExpanded || days.length === 1;

    function selectCovered(covered: Absence[]): void {
        setIsExpanded(true);
        setSelectedIds(covered.map(({ id }) => id));
    }

    return (
        <Card role="group" aria-label={student.fullName} style={styles.card}>
            <ListRow
                title={formatSurnameFirst(student)}
                subtitle={joinDetails(
                    t('timetable.lessonCount', { count: absences.length }),
                    t('absences.dayCount', { count: days.length }),
                )}
                leading={<Avatar name={student.fullName} variant="gold" />}
            />
            {[...absencesByExcuse].map(([excuse, covered]) =>
                excuse ? (
                    <Column key={excuse.id}>
                        <ExcuseNote excuse={excuse} />
                        {canDecide && covered.length < absences.length ? (
                            <Button
                                variant="text"
                                icon="checkbox-multiple-marked-outline"
                                label={t('absences.review.selectCovered')}
                                onPress={() => selectCovered(covered)}
                            />
                        ) : null}
                    </Column>
                ) : null,
            )}
            {days.map((day) => (
                <PendingDay
                    key={day.key}
                    day={day}
                    selectedIds={selectedIds}
                    hasLessonToggles={hasLessonToggles}
                    onSelectionChange={
                        canDecide && absences.length > 1 ? setSelectedIds : undefined
                    }
                />
            ))}
            {canDecide && !hasLessonToggles ? (
                <Button
                    variant="text"
                    label={t('absences.review.selectLessons')}
                    onPress={() => setIsExpanded(true)}
                />
            ) : null}
            {canDecide ? (
                <DecisionButtons
                    studentName={student.fullName}
                    absences={hasSelection ? selectedAbsences : absences}
                    isSelection={hasSelection}
                />
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingTop: spacing.xxs } });
