import { useNavigation } from '@react-navigation/native';
import {
    addSchoolWeeks,
    capitalizeText,
    countDaysBetween,
    findBellSchedule,
    formatDateSpan,
    getWeekRotation,
    getWeekStart,
    listWeekDates,
    skipFreeWeekend,
    type IsoDate,
    type Timetable,
} from '@zvono/contract';
import { useEffect, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import DateStepper from '@/components/forms/DateStepper';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import StaleBanner from '@/components/layout/StaleBanner';
import DayHeading from '@/components/timetable/DayHeading';
import DayStatus from '@/components/timetable/DayStatus';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/use-clock';
import { useI18n } from '@/src/i18n/context';
import type { QueryState } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import { useDateParam } from './use-date-param';

const WEEK_LABEL_BY_DAY_OFFSET = new Map<number, 'lastWeek' | 'thisWeek' | 'nextWeek'>([
    [-7, 'lastWeek'],
    [0, 'thisWeek'],
    [7, 'nextWeek'],
]);

export type DayProps = { timetable: Timetable; date: IsoDate };

type Props = {
    query: QueryState<Timetable>;
    /** The class whose shift is named beside the week. */
    classId?: string;
    /** Shows the days side by side instead of as tabs. */
    showsAllDays?: boolean;
    renderDay: (day: DayProps) => ReactNode;
};

function LoadedWeekPage({
    query,
    timetable,
    classId,
    showsAllDays,
    renderDay,
}: Props & { timetable: Timetable }): ReactNode {
    const { t, language, formatDate } = useI18n();
    const today = useToday();
    const { date: requestedDate, setDate, resetDate } = useDateParam();
    const tabNavigation = useNavigation().getParent();
    // The tab stays mounted, so it would otherwise reopen on the last date viewed instead of today.
    useEffect(() => tabNavigation?.addListener('blur', resetDate), [tabNavigation, resetDate]);

    const date = skipFreeWeekend(timetable, requestedDate);
    const weekDates = listWeekDates(timetable, date);
    const weekSpan = formatDateSpan(
        { startDate: weekDates[0], endDate: weekDates[weekDates.length - 1] },
        language,
        'short',
    );
    const weekLabelKey = WEEK_LABEL_BY_DAY_OFFSET.get(
        countDaysBetween(getWeekStart(today), weekDates[0]),
    );
    const distantWeekLabel = showsAllDays
        ? capitalizeText(formatDate(date, 'monthWithYear'))
        : weekSpan;
    const shift =
        classId && timetable.bellSchedules.length > 1
            ? findBellSchedule(timetable, classId, getWeekRotation(date))
            : undefined;
    const dayTabs = weekDates.map((value) => ({
        value,
        label: capitalizeText(formatDate(value, 'weekdayShort')),
    }));

    return (
        <Page
            wide={showsAllDays}
            title={t('timetable.title')}
            toolbar={
                showsAllDays ? null : (
                    <SegmentedControl options={dayTabs} value={date} onChange={setDate} />
                )
            }
        >
            <StaleBanner query={query} />
            <DateStepper
                unit="week"
                title={
                    showsAllDays ? weekSpan : capitalizeText(formatDate(date, 'longWithWeekday'))
                }
                subtitle={joinDetails(
                    weekLabelKey ? t(`timetable.${weekLabelKey}`) : distantWeekLabel,
                    shift?.name,
                )}
                onStep={(direction) => setDate(addSchoolWeeks(timetable, date, direction))}
                onReset={
                    weekDates.includes(skipFreeWeekend(timetable, today)) ? undefined : resetDate
                }
            />
            <Row fill gap="sm">
                {(showsAllDays ? weekDates : [date]).map((day) => (
                    <Column key={day} grow gap="sm">
                        {showsAllDays ? (
                            <DayHeading
                                label={capitalizeText(formatDate(day, 'shortWithWeekday'))}
                                highlighted={day === today}
                            />
                        ) : null}
                        <DayStatus timetable={timetable} date={day} compact={showsAllDays} />
                        {renderDay({ timetable, date: day })}
                    </Column>
                ))}
            </Row>
        </Page>
    );
}

/** A week of a timetable, with the controls that select a week and a day. */
export default function WeekPage(props: Props): ReactNode {
    const { t } = useI18n();
    if (props.query.data) return <LoadedWeekPage {...props} timetable={props.query.data} />;
    return (
        <Page title={t('timetable.title')}>
            <QueryView query={props.query}>{() => null}</QueryView>
        </Page>
    );
}
