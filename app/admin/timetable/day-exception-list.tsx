import {
    capitalizeText,
    formatDateSpan,
    formatFollowedWeekday,
    type DateStyle,
    type DayException,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { ENTRY_STYLES } from '@/components/calendar/entryStyles';
import QueryView from '@/components/layout/QueryView';
import RecordCard from '@/components/layout/RecordCard';
import type { RecordView } from '@/components/layout/RecordRow';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useDayExceptions } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';

type Props = { onSelect: (exception: DayException) => void };
type SectionProps = Props & { title: string; exceptions: DayException[]; dateStyle: DateStyle };

function ExceptionSection({ title, exceptions, dateStyle, onSelect }: SectionProps): ReactNode {
    const { t, language } = useI18n();
    if (exceptions.length === 0) return null;

    const formatDates = (exception: DayException): string =>
        capitalizeText(formatDateSpan(exception, language, dateStyle));
    const formatLessons = ({ followsWeekday }: DayException): string | null =>
        followsWeekday === null ? null : formatFollowedWeekday(followsWeekday, language);
    const view: RecordView<DayException> = {
        columns: [
            { title: t('timetableSetup.name'), renderCell: (exception) => exception.name },
            { title: t('common.date'), renderCell: formatDates },
            {
                title: t('timetableSetup.changes.tabs.lessons'),
                renderCell: (exception) => formatLessons(exception) ?? '–',
            },
        ],
        describeItem: (exception) => ({
            leading: (
                <IconWell {...ENTRY_STYLES[exception.followsWeekday ? 'makeUpDay' : 'holiday']} />
            ),
            title: exception.name,
            subtitle: joinDetails(formatDates(exception), formatLessons(exception)),
        }),
        onPress: onSelect,
    };
    return (
        <Section title={title}>
            <RecordCard view={view} items={exceptions} />
        </Section>
    );
}

export default function DayExceptionList({ onSelect }: Props): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const query = useDayExceptions();
    return (
        <QueryView
            query={query}
            empty={
                <EmptyState
                    icon={ENTRY_STYLES.holiday.icon}
                    title={t('timetableSetup.days.empty')}
                    message={t('timetableSetup.days.emptyHint')}
                />
            }
        >
            {(exceptions) => (
                <>
                    <ExceptionSection
                        title={t('timetableSetup.days.upcoming')}
                        exceptions={exceptions.filter(({ endDate }) => endDate >= today)}
                        dateStyle="shortWithWeekday"
                        onSelect={onSelect}
                    />
                    <ExceptionSection
                        title={t('timetableSetup.days.past')}
                        exceptions={exceptions.filter(({ endDate }) => endDate < today).reverse()}
                        dateStyle="numeric"
                        onSelect={onSelect}
                    />
                </>
            )}
        </QueryView>
    );
}
