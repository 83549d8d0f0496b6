import { useState, type ReactNode } from 'react';
import DiscardDialog from '@/components/layout/DiscardDialog';
import QueryView from '@/components/layout/QueryView';
import StaleBanner from '@/components/layout/StaleBanner';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useSubjectBook } from '@/hooks/use-grades';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import PageFrame from '../../shell/page-frame';
import UnsavedChangesGuard from '../../shell/unsaved-changes-guard';
import GradesPanel from '../grades/grades-panel';
import RollCallPanel from '../roll-call/roll-call-panel';
import TestsPanel from '../tests/tests-panel';
import MorePanel from './more-panel';
import type { ClassBookPanelProps } from './panel-props';

const TABS = ['roll-call', 'grades', 'tests', 'more'] as const;
type Tab = (typeof TABS)[number];

export default function SubjectBookScreen(): ReactNode {
    const { t } = useI18n();
    const params = useScreenParams<'SubjectBook'>();
    const setParams = useSetScreenParams<'SubjectBook'>();
    const query = useSubjectBook(params.subjectId);
    const [isDirty, setIsDirty] = useState(false);
    const [blockedTab, setBlockedTab] = useState<Tab | null>(null);
    const tabs = TABS.filter((name) => name !== 'roll-call' || query.data?.year.isOpen);
    const tab = tabs.find((name) => name === params.tab) ?? 'grades';

    function openTab(newTab: Tab): void {
        setIsDirty(false);
        setParams({ tab: newTab });
    }

    function requestTab(newTab: Tab): void {
        if (newTab === tab) return;
        if (isDirty) setBlockedTab(newTab);
        else openTab(newTab);
    }

    const book = query.data;
    if (!book) {
        return (
            <Page wide title={t('classBook.title')}>
                <QueryView query={query}>{() => null}</QueryView>
            </Page>
        );
    }

    const tabOptions = tabs.map((name) => ({ value: name, label: t(`classBook.tabs.${name}`) }));
    const panel: ClassBookPanelProps = { subject: book.subject, onDirtyChange: setIsDirty };
    return (
        <PageFrame
            key={book.subject.id}
            wide
            title={t('classBook.title')}
            eyebrow={joinDetails(book.subject.className, book.subject.name)}
            toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={requestTab} />}
        >
            {tab === 'roll-call' ? <RollCallPanel {...panel} /> : null}
            {tab === 'grades' ? (
                <GradesPanel {...panel} book={book} staleBanner={<StaleBanner query={query} />} />
            ) : null}
            {tab === 'tests' ? <TestsPanel {...panel} /> : null}
            {tab === 'more' ? <MorePanel {...panel} /> : null}
            <UnsavedChangesGuard hasChanges={isDirty} />
            {blockedTab ? (
                <DiscardDialog
                    onDiscard={() => openTab(blockedTab)}
                    onClose={() => setBlockedTab(null)}
                />
            ) : null}
        </PageFrame>
    );
}
