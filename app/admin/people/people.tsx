import { useState, type ReactNode } from 'react';
import SearchBox from '@/components/forms/SearchBox';
import ButtonRow from '@/components/layout/ButtonRow';
import SplitColumns from '@/components/layout/SplitColumns';
import NoResultsState from '@/components/ui/NoResultsState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import ImportButton from '../imports/import-button';
import AddStaffButton from './add-staff-button';
import AddStudentButton from './add-student-button';
import StaffDirectory from './staff-directory';
import StudentDirectory, { type ClassSelection } from './student-directory';

const TABS = ['students', 'staff'] as const;

export default function PeopleScreen(): ReactNode {
    const { t } = useI18n();
    const tab = useScreenParams<'People'>().tab === 'staff' ? 'staff' : 'students';
    const setParams = useSetScreenParams<'People'>();
    const [search, setSearch] = useState('');
    const [classId, setClassId] = useState<ClassSelection>();

    const toolbar = (
        <SplitColumns
            first={
                <SegmentedControl
                    options={TABS.map((value) => ({ value, label: t(`setup.${value}.title`) }))}
                    value={tab}
                    onChange={(value) => setParams({ tab: value })}
                />
            }
            second={
                <SearchBox
                    value={search}
                    onChange={setSearch}
                    placeholder={tab === 'students' ? t('setup.students.search') : undefined}
                />
            }
        />
    );
    const footer = (
        <ButtonRow
            secondary={<ImportButton kind={tab} />}
            primary={
                tab === 'staff' ? (
                    <AddStaffButton />
                ) : (
                    <AddStudentButton classId={classId ?? undefined} />
                )
            }
        />
    );
    const searchProps = {
        search: search.trim(),
        noResults: <NoResultsState />,
    };
    return (
        <Page wide scroll={false} title={t('tabs.people')} toolbar={toolbar} footer={footer}>
            {tab === 'staff' ? (
                <StaffDirectory {...searchProps} />
            ) : (
                <StudentDirectory {...searchProps} classId={classId} onClassChange={setClassId} />
            )}
        </Page>
    );
}
