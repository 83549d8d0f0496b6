import { FINAL_PERIOD_LABELS, GRADE_LABELS, localizeText, type FinalGrade } from '@zvono/contract';
import type { ReactNode } from 'react';
import Icon from '@/components/ui/Icon';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import GradeWell from './GradeWell';

type Props = { finalGrades: FinalGrade[] };

export default function FinalGradeList({ finalGrades }: Props): ReactNode {
    const { t, language } = useI18n();
    if (finalGrades.length === 0) return null;
    return (
        <ListCard>
            {finalGrades.map(({ id, value, period }) => (
                <ListRow
                    key={id}
                    leading={<GradeWell value={value} />}
                    title={localizeText(GRADE_LABELS[value], language)}
                    subtitle={joinDetails(
                        t('grades.finalGrade'),
                        localizeText(FINAL_PERIOD_LABELS[period], language),
                    )}
                    trailing={<Icon name="seal-variant" size={24} color="chartLine" />}
                />
            ))}
        </ListCard>
    );
}
