import {
    formatAverage,
    formatMemberDates,
    formatRecordBehaviour,
    formatRecordSuccess,
    summarizeYearRecords,
    TERMS,
    type YearRecords,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import TotalsTiles from '../absences/TotalsTiles';
import { ACTIVITY_STYLES } from '../activities/activityStyles';
import AfterFirstFrame from '../layout/AfterFirstFrame';
import AppText from '../ui/AppText';
import DetailRow from '../ui/DetailRow';
import IconWell from '../ui/IconWell';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import FinalGradeTable from './FinalGradeTable';
import YearHero from './YearHero';

type Props = { records: YearRecords; isInProgress: boolean };

export default function YearRecordsView({ records, isInProgress }: Props): ReactNode {
    const { t, language, formatDate } = useI18n();
    const { absences, behaviourByTerm, commendations, activities } = records;
    const summary = summarizeYearRecords(records);
    return (
        <>
            <YearHero summary={summary} isInProgress={isInProgress} />
            <ListCard>
                <DetailRow label={t('common.class')} value={records.className} />
                <DetailRow
                    label={t('common.classTeacher')}
                    value={records.classTeacherName ?? '–'}
                />
                <DetailRow
                    label={t('recordBook.term1Success')}
                    value={formatRecordSuccess(summary.term1Success, language)}
                />
                {summary.yearSuccess ? (
                    <DetailRow
                        label={t('grades.overallAverage')}
                        value={formatAverage(summary.overallAverage, language)}
                    />
                ) : null}
            </ListCard>
            <Section title={t('classBook.finals.title')}>
                <FinalGradeTable subjects={summary.subjects} />
            </Section>
            <AfterFirstFrame>
                <Section title={t('absences.title')}>
                    <TotalsTiles totals={absences} />
                </Section>
                <Section title={t('conduct.behaviour')}>
                    <ListCard>
                        {TERMS.map((term) => (
                            <DetailRow
                                key={term}
                                label={t(`common.periods.${term}`)}
                                value={formatRecordBehaviour(behaviourByTerm[term], language)}
                            />
                        ))}
                    </ListCard>
                </Section>
                {commendations.length > 0 ? (
                    <Section title={t('conduct.commendations')}>
                        <ListCard>
                            {commendations.map(({ id, value, reason, date }) => (
                                <ListRow
                                    key={id}
                                    leading={<IconWell icon="medal-outline" tone="success" />}
                                    title={value}
                                    subtitle={formatDate(date, 'long')}
                                >
                                    <AppText variant="caption">{reason}</AppText>
                                </ListRow>
                            ))}
                        </ListCard>
                    </Section>
                ) : null}
                {activities.length > 0 ? (
                    <Section title={t('activities.title')}>
                        <ListCard>
                            {activities.map((activity) => (
                                <ListRow
                                    key={activity.id}
                                    leading={<IconWell {...ACTIVITY_STYLES[activity.category]} />}
                                    title={activity.name}
                                    subtitle={formatMemberDates(activity, language)}
                                />
                            ))}
                        </ListCard>
                    </Section>
                ) : null}
            </AfterFirstFrame>
        </>
    );
}
