import { formatWeekday, type Activity } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { formatRoom, formatTimes } from '@/src/utils/lessonText';
import AppText from '../ui/AppText';
import IconWell from '../ui/IconWell';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import ActivityHero from './ActivityHero';
import { useActivityFormat } from './useActivityFormat';

type Props = { activity: Activity };

/** The name, leader, description and meeting times at the top of an activity's screen. */
export default function ActivityOverview({ activity }: Props): ReactNode {
    const { t, language } = useI18n();
    const { formatSchedule } = useActivityFormat();
    const { name, category, description, leaderName, meetings } = activity;
    const clockIcon = <IconWell icon="clock-outline" />;
    return (
        <>
            <ActivityHero
                category={category}
                eyebrow={t(`activities.categories.${category}`)}
                title={name}
                subtitle={
                    leaderName
                        ? `${t('activities.leader')}: ${leaderName}`
                        : t('activities.noLeader')
                }
                description={description}
            />
            <ListCard>
                {meetings.map(({ weekday, start, end, room }, index) => (
                    <ListRow
                        key={index}
                        leading={clockIcon}
                        title={formatWeekday(weekday, language)}
                        subtitle={formatRoom(t, room)}
                        trailing={<AppText variant="strong">{formatTimes({ start, end })}</AppText>}
                    />
                ))}
                {meetings.length === 0 ? (
                    <ListRow leading={clockIcon} title={formatSchedule(activity)} />
                ) : null}
            </ListCard>
        </>
    );
}
