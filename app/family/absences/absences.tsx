import { type Absence } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import { useStudentAbsences } from '@/hooks/use-absences';
import { useExcuses } from '@/hooks/use-excuses';
import { useYears } from '@/hooks/use-school';
import { useActiveStudent } from '@/hooks/use-session';
import { useStudentTimetable } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import { combineQueries } from '@/src/utils/queryState';
import AbsenceHistory from '../../common/absences/absence-history';
import Page from '../../shell/page';
import { listAbsencesWithoutExcuse, openNewExcuse } from './missing-excuses';

export default function AbsencesScreen(): ReactNode {
    const { t } = useI18n();
    const { role, studentId, yearId } = useActiveStudent();
    const params = useScreenParams<'Absences'>();
    const setParams = useSetScreenParams<'Absences'>();
    const query = combineQueries({ absences: useStudentAbsences(), years: useYears() });
    const excuses = useExcuses({ studentId }).data ?? [];
    const timetable = useStudentTimetable().data;
    const isParent = role === 'parent';

    /** `absences` are of one day. */
    function renderExcuseButton(absences: Absence[]): ReactNode {
        const uncovered = listAbsencesWithoutExcuse(absences, excuses);
        if (!isParent || uncovered.length === 0) return null;
        return (
            <Button
                icon="paperclip"
                label={t('absences.sendExcuse')}
                onPress={() => openNewExcuse(uncovered)}
            />
        );
    }

    const advanceExcuseChip = (
        <Chip
            icon="plus"
            label={t('absences.excuseAhead')}
            onPress={() => openScreen('NewExcuse')}
        />
    );
    return (
        <Page title={t('absences.title')}>
            <QueryView query={query}>
                {({ absences, years }) => (
                    <AbsenceHistory
                        absences={absences}
                        excuses={excuses}
                        timetable={timetable}
                        year={years.find(({ id }) => id === yearId)}
                        statusFilter={params.status}
                        onStatusFilterChange={(status) => setParams({ status })}
                        extraChip={isParent ? advanceExcuseChip : null}
                        renderAction={renderExcuseButton}
                    />
                )}
            </QueryView>
        </Page>
    );
}
