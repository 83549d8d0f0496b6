import { groupAbsencesByDate } from '@zvono/contract';
import type { ReactNode } from 'react';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useStudentAbsences } from '@/hooks/use-absences';
import { useExcuses } from '@/hooks/use-excuses';
import { useActiveStudent } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { listAbsencesWithoutExcuse, openNewExcuse } from './missing-excuses';

/** Tells a parent of pending absences that have no excuse. Renders nothing without any. */
export default function MissingExcusesWidget(): ReactNode {
    const { t } = useI18n();
    const { role, studentId } = useActiveStudent();
    const allAbsences = useStudentAbsences().data;
    const excuses = useExcuses({ studentId }).data;
    if (role !== 'parent' || !allAbsences || !excuses) return null;

    const absences = listAbsencesWithoutExcuse(allAbsences, excuses);
    if (absences.length === 0) return null;
    const isOneDay = groupAbsencesByDate(absences).length === 1;
    return (
        <ListCard>
            <ListRow
                leading={<IconWell icon="account-clock-outline" tone="caution" />}
                title={t('home.missedLessons', { count: absences.length })}
                subtitle={t('home.missedLessonsHint')}
                onPress={() =>
                    isOneDay
                        ? openNewExcuse(absences)
                        : openScreen('Absences', { status: 'pending' })
                }
            />
        </ListCard>
    );
}
