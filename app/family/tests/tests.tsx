import {
    capitalizeText,
    groupBy,
    splitTestsByDate,
    type TestAnnouncement,
    type TestSchedule,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import NextTestCard from '@/components/tests/NextTestCard';
import TestSection from '@/components/tests/TestSection';
import { useWeekFormatter } from '@/components/tests/useWeekFormatter';
import EmptyState from '@/components/ui/EmptyState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/use-clock';
import { useStudentTests } from '@/hooks/use-tests';
import { useI18n } from '@/src/i18n/context';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import Page from '../../shell/page';

type ListProps = { tests: TestAnnouncement[] };

function UpcomingTests({ tests }: ListProps): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const formatWeek = useWeekFormatter(today);
    const { upcoming } = splitTestsByDate(tests, today);
    const shownTests = useProgressiveList(upcoming, 4);
    if (upcoming.length === 0) {
        return (
            <EmptyState
                icon="calendar-check-outline"
                title={t('tests.noUpcoming')}
                message={t('tests.noUpcomingHint')}
            />
        );
    }
    return (
        <>
            <NextTestCard
                test={upcoming[0]}
                testDates={tests.map(({ date }) => date)}
                today={today}
            />
            {[...groupBy(shownTests, ({ date }) => formatWeek(date))].map(([week, weekTests]) => (
                <TestSection key={week} title={week} tests={weekTests} today={today} />
            ))}
        </>
    );
}

function PastTests({ tests }: ListProps): ReactNode {
    const { t, formatDate } = useI18n();
    const today = useToday();
    const { past } = splitTestsByDate(tests, today);
    if (past.length === 0) {
        return (
            <EmptyState icon="history" title={t('tests.noPast')} message={t('tests.noPastHint')} />
        );
    }
    const testsByMonth = groupBy(past, ({ date }) =>
        capitalizeText(formatDate(date, 'monthWithYear')),
    );
    return [...testsByMonth].map(([month, monthTests]) => (
        <TestSection key={month} title={month} tests={monthTests} today={today} />
    ));
}

export default function TestsScreen(): ReactNode {
    const { t } = useI18n();
    const query = useStudentTests();
    const [tab, setTab] = useState<keyof TestSchedule>('upcoming');
    const tabs = [
        { value: 'upcoming', label: t('tests.upcoming') },
        { value: 'past', label: t('tests.past') },
    ] as const;
    return (
        <Page
            title={t('tests.title')}
            toolbar={<SegmentedControl options={tabs} value={tab} onChange={setTab} />}
        >
            <QueryView query={query}>
                {(tests) =>
                    tab === 'upcoming' ? (
                        <UpcomingTests tests={tests} />
                    ) : (
                        <PastTests tests={tests} />
                    )
                }
            </QueryView>
        </Page>
    );
}
