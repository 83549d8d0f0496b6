import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import QueryView from '@/components/layout/QueryView';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useStudentActivities } from '@/hooks/use-activities';
import { useStudentTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { combineQueries } from '@/src/utils/queryState';
import ActivityCatalogue from './activity-catalogue';
import JoinedActivities from './joined-activities';

const TABS = ['joined', 'catalogue'] as const;

export default function ActivitiesScreen(): ReactNode {
    const { t } = useI18n();
    const [tab, setTab] = useState<(typeof TABS)[number]>('joined');
    const query = combineQueries({
        activities: useStudentActivities(),
        timetable: useStudentTimetable(),
    });
    const tabOptions = TABS.map((value) => ({ value, label: t(`activities.${value}`) }));
    return (
        <Page
            title={t('activities.title')}
            toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
        >
            <QueryView query={query}>
                {(data) =>
                    tab === 'joined' ? (
                        <JoinedActivities {...data} onOpenCatalogue={() => setTab('catalogue')} />
                    ) : (
                        <ActivityCatalogue {...data} />
                    )
                }
            </QueryView>
        </Page>
    );
}
