import { findGradeTarget, formatAverage } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Sheet from '@/components/layout/Sheet';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import GradeTrial from './GradeTrial';

/** `values` is not empty. */
type Props = { subjectName: string; values: number[] };

/** "What do I need?": the fewest grades that reach the next band, and a sheet to try others. */
export default function GradeTargetCard({ subjectName, values }: Props): ReactNode {
    const { t, language } = useI18n();
    const [isOpen, setIsOpen] = useState(false);
    const target = findGradeTarget(values);
    const icon = <IconWell icon={target ? 'target' : 'star-outline'} />;
    const summary = target
        ? t('grades.target.summary', {
              count: target.gradeCount,
              average: formatAverage(target.average, language),
          })
        : t('grades.target.topBand');
    return (
        <>
            <ListCard>
                <ListRow
                    leading={icon}
                    title={summary}
                    subtitle={t('grades.target.hint')}
                    onPress={() => setIsOpen(true)}
                />
            </ListCard>
            {isOpen ? (
                <Sheet
                    eyebrow={subjectName}
                    title={t('grades.target.title')}
                    onClose={() => setIsOpen(false)}
                >
                    <ListRow
                        leading={icon}
                        title={summary}
                        subtitle={target && t('grades.target.band', { value: target.finalGrade })}
                    />
                    <GradeTrial realValues={values} />
                </Sheet>
            ) : null}
        </>
    );
}
