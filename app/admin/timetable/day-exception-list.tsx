import {
    capitalizeText,
    formatDateSpan,
    formatFollowedWeekday,
    type DateStyle,
    type DayException,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_STYLES } from '@/components/calendar/entryStyles';
import QueryView from '@/components/layout/QueryView';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useDayExceptions } from '@/hooks/use-timetable';
import { useFormat } from '@/src/i18n/useFormat';
import { joinDetails } from '@/src/utils/text';

type Props = { onSelect: (exception: DayException) => void };
type SectionProps = Props & { title: string; exceptions: DayException[]; dateStyle: DateStyle };

function ExceptionSection({ title, exceptions, dateStyle, onSelect }: SectionProps): ReactNode {
    const { language } = useFormat();
    if (exceptions.length === 0) return null;
    return (
        <Section title={title}>
            <ListCard>
                {exceptions.map((exception) => (
                    <ListRow
                        key={exception.id}
                        leading={
                            <IconWell
                                {...ENTRY_STYLES[
                                    exception.followsWeekday ? 'makeUpDay' : 'holiday'
                                ]}
                            />
                        }
                        title={exception.name}
                        subtitle={joinDetails(
                            capitalizeText(formatDateSpan(exception, language, dateStyle)),
                            exception.followsWeekday !== null &&
                                formatFollowedWeekday(exception.followsWeekday, language),
                        )}
                        onPress={() => onSelect(exception)}
                    />
                ))}
            </ListCard>
        </Section>
    );
}

export default function DayExceptionList({ onSelect }: Props): ReactNode {
    const { t } = useTranslation();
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
