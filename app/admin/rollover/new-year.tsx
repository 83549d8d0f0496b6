import { useState, type ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import EmptyState from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/use-clock';
import { useRolloverSource } from '@/hooks/use-rollover';
import { useClasses, useYears } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import Page from '../../shell/page';
import RolloverPlanner from './rollover-planner';

function YearReadyPage({ label }: { label: string }): ReactNode {
    const { t } = useI18n();
    return (
        <Page wide title={t('rollover.title')}>
            <EmptyState
                icon="check-decagram-outline"
                title={t('rollover.ready', { label })}
                message={t('rollover.readyHint')}
                action={{ label: t('rollover.openClasses'), onPress: () => openScreen('Classes') }}
            />
        </Page>
    );
}

export default function NewYearScreen(): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const query = combineQueries({
        source: useRolloverSource(),
        years: useYears(),
        classes: useClasses(),
    });
    const [startedYearLabel, setStartedYearLabel] = useState<string | null>(null);
    const { source, years = [], classes = [] } = query.data ?? {};
    const sourceYear = years.find(({ id }) => id === source?.yearId);

    if (startedYearLabel) return <YearReadyPage label={startedYearLabel} />;
    if (!source || !sourceYear) {
        return (
            <Page wide title={t('rollover.title')}>
                <QueryView query={query}>
                    {() => (
                        <EmptyState
                            icon="school-outline"
                            title={t('rollover.noStudents')}
                            message={t('rollover.noStudentsHint')}
                            action={{
                                label: t('rollover.openYears'),
                                onPress: () => openScreen('Years'),
                            }}
                        />
                    )}
                </QueryView>
            </Page>
        );
    }
    if (sourceYear.startDate > today) return <YearReadyPage label={sourceYear.label} />;

    const laterYears = years.filter(({ startDate }) => startDate > sourceYear.startDate);
    return (
        <RolloverPlanner
            key={sourceYear.id}
            source={source}
            sourceYear={sourceYear}
            existingYear={laterYears.filter(({ isOpen }) => isOpen).at(-1)}
            classes={classes}
            onStarted={setStartedYearLabel}
        />
    );
}
