import {
    formatAverage,
    formatRecordBehaviour,
    GRADE_LABELS,
    localizeText,
    summarizeYearRecords,
    type RecordYear,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

type Props = {
    title: string;
    /** Replaces the line with the success and the behaviour grade. */
    subtitle?: string;
    leading: ReactNode;
    year: RecordYear;
    onPress: () => void;
};

/** Shows the overall success of a year once it has one, and the overall average until then. */
export default function YearResultRow({
    year: { records, isInProgress },
    ...row
}: Props): ReactNode {
    const { t, language } = useI18n();
    if (!records) return <ListRow {...row} subtitle={t('recordBook.restricted')} />;

    const { yearSuccess, overallAverage } = summarizeYearRecords(records);
    const behaviour = records.behaviourByTerm[2] ?? records.behaviourByTerm[1];
    const progressLabel = t(isInProgress ? 'recordBook.inProgress' : 'recordBook.noSuccess');
    return (
        <ListRow
            {...row}
            subtitle={
                row.subtitle ??
                joinDetails(
                    yearSuccess
                        ? localizeText(GRADE_LABELS[yearSuccess.grade], language)
                        : progressLabel,
                    behaviour &&
                        t('recordBook.conduct', {
                            behaviour: formatRecordBehaviour(behaviour, language),
                        }),
                )
            }
            trailing={
                <Row gap="xxs">
                    <AppText variant="heading">
                        {formatAverage(yearSuccess?.average ?? overallAverage, language)}
                    </AppText>
                    <Icon name="chevron-right" />
                </Row>
            }
        />
    );
}
