import type { BellSchedule } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import BellScheduleCard from '@/components/timetable/BellScheduleCard';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useCurrentYear } from '@/hooks/use-school';
import { useBellSchedules, useSchoolTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import BellScheduleForm from './bell-schedule-form';
import ClassShifts from './class-shifts';

export default function BellSchedulesScreen(): ReactNode {
    const { t } = useI18n();
    const query = useBellSchedules();
    const year = useCurrentYear().data;
    const timetableQuery = useSchoolTimetable();
    const [form, setForm] = useState<{ schedule?: BellSchedule } | null>(null);
    return (
        <Page
            wide
            title={t('timetableSetup.bells.title')}
            footer={
                <Button
                    icon="plus"
                    label={t('timetableSetup.bells.add')}
                    disabled={!query.data}
                    onPress={() => setForm({})}
                />
            }
        >
            <QueryView
                query={query}
                empty={
                    <EmptyState
                        icon="bell-ring-outline"
                        title={t('timetableSetup.bells.empty')}
                        message={t('timetableSetup.bells.emptyHint')}
                    />
                }
            >
                {(schedules) => (
                    <SplitColumns
                        first={schedules.map((schedule, index) => (
                            <BellScheduleCard
                                key={schedule.id}
                                schedule={schedule}
                                isDefault={index === 0}
                                onPress={() => setForm({ schedule })}
                            />
                        ))}
                        second={
                            <>
                                {year && schedules.length > 1 ? (
                                    <ClassShifts timetableQuery={timetableQuery} />
                                ) : null}
                                {schedules.length === 1 ? (
                                    <Banner
                                        tone="info"
                                        message={t('timetableSetup.bells.singleHint')}
                                    />
                                ) : null}
                            </>
                        }
                    />
                )}
            </QueryView>
            {form ? (
                <BellScheduleForm
                    schedule={form.schedule}
                    isFirst={!query.data?.length}
                    onClose={() => setForm(null)}
                />
            ) : null}
        </Page>
    );
}
