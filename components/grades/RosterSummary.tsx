import { calculateOverallAverage, formatAverage, summarizePeriod } from '@zvono/contract';
import type { ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import type { RosterProps } from './rosterProps';

type Props = Pick<RosterProps, 'students' | 'year' | 'term'>;

export default function RosterSummary({ students, year, term }: Props): ReactNode {
    const { t, language } = useI18n();
    const average = calculateOverallAverage(
        students.map((student) => summarizePeriod(student, year, 'year').average),
    );
    const ungradedCount = students.filter(
        (student) => summarizePeriod(student, year, term).grades.length === 0,
    ).length;
    return (
        <AppText variant="captionStrong" color="muted">
            {joinDetails(
                t('common.studentCount', { count: students.length }),
                average !== null &&
                    t('classBook.entry.classAverage', {
                        average: formatAverage(average, language),
                    }),
                ungradedCount > 0 && t('classBook.entry.ungradedCount', { total: ungradedCount }),
            )}
        </AppText>
    );
}
