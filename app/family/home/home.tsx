import {
    calculateOverallAverage,
    countAbsences,
    formatAverage,
    summarizePeriod,
} from '@zvono/contract';
import { useDeferredValue, type ReactNode } from 'react';
import SplitColumns from '@/components/layout/SplitColumns';
import StaleBanner from '@/components/layout/StaleBanner';
import StatTile from '@/components/ui/StatTile';
import { useStudentAbsences } from '@/hooks/use-absences';
import { useUnreadMessageCount } from '@/hooks/use-conversations';
import { useStudentGrades } from '@/hooks/use-grades';
import { useActiveStudent } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { mapQuery } from '@/src/utils/queryState';
import LatestNewsWidget from '../../common/news/latest-news-widget';
import HeroPage from '../../shell/hero-page';
import MissingExcusesWidget from '../absences/missing-excuses-widget';
import RecentGradesWidget from '../grades/recent-grades-widget';
import NextTestsWidget from '../tests/next-tests-widget';
import TodayWidget from '../timetable/today-widget';

export { default as Effects } from './family-prefetch';

function AverageTile(): ReactNode {
    const { t, language } = useI18n();
    const { data: average = null } = mapQuery(useStudentGrades(), ({ subjects, year }) =>
        calculateOverallAverage(
            subjects.map((subject) => summarizePeriod(subject, year, 'year').average),
        ),
    );
    return (
        <StatTile
            label={t('grades.average')}
            value={formatAverage(average, language)}
            onPress={() => openScreen('Grades')}
        />
    );
}

function UnexcusedTile(): ReactNode {
    const { t } = useI18n();
    const count = mapQuery(useStudentAbsences(), countAbsences).data?.unexcused;
    return (
        <StatTile
            label={t('absences.totals.unexcused')}
            value={count}
            tone={count ? 'danger' : undefined}
            onPress={() => openScreen('Absences', count ? { status: 'unexcused' } : undefined)}
        />
    );
}

function UnreadTile(): ReactNode {
    const { t } = useI18n();
    const count = useUnreadMessageCount();
    return (
        <StatTile
            label={t('home.unread')}
            value={count}
            tone="info"
            onPress={() => openScreen('Messages')}
        />
    );
}

export default function HomeScreen(): ReactNode {
    const gradesQuery = useStudentGrades();
    const { studentId } = useActiveStudent();
    // The widgets below the fold wait for a student's second frame.
    const isFirstFrame = useDeferredValue<string | null>(studentId, null) !== studentId;
    const stats = (
        <>
            <AverageTile />
            <UnexcusedTile />
            <UnreadTile />
        </>
    );
    return (
        <HeroPage wide stats={stats}>
            <StaleBanner query={gradesQuery} />
            <SplitColumns
                first={
                    <>
                        <MissingExcusesWidget />
                        <TodayWidget />
                        {isFirstFrame ? null : <NextTestsWidget />}
                    </>
                }
                second={
                    <>
                        {isFirstFrame ? null : <RecentGradesWidget />}
                        {isFirstFrame ? null : <LatestNewsWidget />}
                    </>
                }
            />
        </HeroPage>
    );
}
