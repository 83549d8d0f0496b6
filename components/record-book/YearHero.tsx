import { formatAverage, GRADE_LABELS, localizeText, type YearRecordSummary } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { getGradeTone } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import HeroCard from '../ui/HeroCard';
import Pill from '../ui/Pill';

type Props = { summary: YearRecordSummary; isInProgress: boolean };

export default function YearHero({
    summary: { yearSuccess, overallAverage },
    isInProgress,
}: Props): ReactNode {
    const { t, language } = useI18n();
    return (
        <HeroCard>
            <AppText variant="label" color="gold">
                {t(yearSuccess ? 'grades.overallSuccess' : 'grades.overallAverage')}
            </AppText>
            <Row wrap spread>
                <AppText variant="figure" color="heroText">
                    {formatAverage(yearSuccess?.average ?? overallAverage, language)}
                </AppText>
                {yearSuccess ? (
                    <Pill
                        label={localizeText(GRADE_LABELS[yearSuccess.grade], language)}
                        tone={getGradeTone(yearSuccess.grade)}
                    />
                ) : (
                    <Pill
                        label={t(isInProgress ? 'recordBook.inProgress' : 'recordBook.noSuccess')}
                    />
                )}
            </Row>
        </HeroCard>
    );
}
