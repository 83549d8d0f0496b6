import { formatAverage, GRADE_LABELS, localizeText, type YearRecordSummary } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/i18n/useFormat';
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
    const { t } = useTranslation();
    const { language } = useFormat();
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
