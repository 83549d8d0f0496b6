import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SearchBox from '@/components/forms/SearchBox';
import SplitColumns from '@/components/layout/SplitColumns';
import EmptyState from '@/components/ui/EmptyState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import StaffDirectory from './staff-directory';
import StudentDirectory from './student-directory';

const TABS = ['students', 'staff'] as const;

export default function PeopleScreen(): ReactNode {
    const { t } = useTranslation();
    const tab = useScreenParams<'People'>().tab === 'staff' ? 'staff' : 'students';
    const setParams = useSetScreenParams<'People'>();
    const [search, setSearch] = useState('');
    const Directory = tab === 'staff' ? StaffDirectory : StudentDirectory;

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
    return (
        <Page wide scroll={false} title={t('tabs.people')} toolbar={toolbar}>
            <Directory
                search={search.trim()}
                noResults={
                    <EmptyState
                        icon="magnify"
                        title={t('common.noResults')}
                        message={t('common.noResultsHint')}
                    />
                }
            />
        </Page>
    );
}
