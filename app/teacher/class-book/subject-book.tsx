import { useState, type ReactNode } from 'react';
import DiscardDialog from '@/components/layout/DiscardDialog';
import QueryView from '@/components/layout/QueryView';
import StaleBanner from '@/components/layout/StaleBanner';
import TabPanels from '@/components/layout/TabPanels';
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
    // The key of TabPanels, which would otherwise keep a discarded panel until its deferred render.
    const [discardCount, setDiscardCount] = useState(0);
    const tabs = TABS.filter((name) => name !== 'roll-call' || query.data?.year.isOpen);
    const tab = tabs.find((name) => name === params.tab) ?? 'grades';

    function discardAndOpenTab(newTab: Tab): void {
        setIsDirty(false);
        setDiscardCount(discardCount + 1);
        setParams({ tab: newTab });
    }

    function requestTab(newTab: Tab): void {
        if (newTab === tab) return;
        if (isDirty) setBlockedTab(newTab);
        else setParams({ tab: newTab });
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
    const panelProps: ClassBookPanelProps = { subject: book.subject, onDirtyChange: setIsDirty };
    const panels = {
        'roll-call': <RollCallPanel {...panelProps} />,
        grades: (
            <GradesPanel {...panelProps} book={book} staleBanner={<StaleBanner query={query} />} />
        ),
        tests: <TestsPanel {...panelProps} />,
        more: <MorePanel {...panelProps} />,
    };
    return (
        <PageFrame
            key={book.subject.id}
            wide
            title={t('classBook.title')}
            eyebrow={joinDetails(book.subject.className, book.subject.name)}
            toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={requestTab} />}
        >
            <TabPanels key={discardCount} selectedTab={tab} panels={panels} />
            <UnsavedChangesGuard hasChanges={isDirty} />
            {blockedTab ? (
                <DiscardDialog
                    onDiscard={() => discardAndOpenTab(blockedTab)}
                    onClose={() => setBlockedTab(null)}
                />
            ) : null}
        </PageFrame>
    );
}
