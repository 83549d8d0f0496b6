import { findRollCall, getLessonsOnDate, sumPendingCounts } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import { isHeldBy } from '@/components/today/dayLesson';
import StatTile from '@/components/ui/StatTile';
import { usePendingAbsenceCounts } from '@/hooks/use-absences';
import { useToday } from '@/hooks/use-clock';
import { useUnreadMessageCount } from '@/hooks/use-conversations';
import { useRollCalls } from '@/hooks/use-roll-calls';
import { useActiveStaff } from '@/hooks/use-session';
import { useTeacherTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { combineQueries, mapQuery } from '@/src/utils/queryState';
import LatestNewsWidget from '../../common/news/latest-news-widget';
import HeroPage from '../../shell/hero-page';
import DayLessons from './day-lessons';
import OwnClasses from './own-classes';

export default function TodayScreen(): ReactNode {
    const { t } = useI18n();
    const { staffId } = useActiveStaff();
    const today = useToday();
    const query = combineQueries({
        timetable: useTeacherTimetable(),
        rollCalls: useRollCalls(today),
    });
    const pendingCounts = usePendingAbsenceCounts().data ?? [];
    const unreadCount = useUnreadMessageCount();

    const counts = mapQuery(query, ({ timetable, rollCalls }) => {
        const lessons = getLessonsOnDate(timetable, today).filter((lesson) =>
            isHeldBy(lesson, staffId),
        );
        return {
            lessons: lessons.length,
            rolls: lessons.filter((lesson) => findRollCall(rollCalls, lesson)).length,
        };
    }).data;

    const stats = (
        <>
            <StatTile
                label={t('today.rollsTaken')}
                value={counts?.lessons ? `${counts.rolls}/${counts.lessons}` : undefined}
                onPress={() => openScreen('ClassBook')}
            />
            {pendingCounts.length > 0 ? (
                <StatTile
                    label={t('absences.totals.pending')}
                    value={sumPendingCounts(pendingCounts)}
                    tone="warning"
                    onPress={() => openScreen('ClassAbsences')}
                />
            ) : (
                <StatTile
                    label={t('today.lessons')}
                    value={counts?.lessons}
                    onPress={() => openScreen('TeacherTimetable', { date: today })}
                />
            )}
            <StatTile
                label={t('today.unread')}
                value={unreadCount}
                tone="info"
                onPress={() => openScreen('Messages')}
            />
        </>
    );
    return (
        <HeroPage wide stats={stats}>
            <SplitColumns
                first={<QueryView query={query}>{(data) => <DayLessons {...data} />}</QueryView>}
                second={
                    <>
                        <OwnClasses />
                        <LatestNewsWidget />
                    </>
                }
            />
        </HeroPage>
    );
}
