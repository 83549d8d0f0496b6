import type { DayException } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Page from '@/app/shell/page';
import Button from '@/components/ui/Button';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useI18n } from '@/src/i18n/context';
import DayExceptionForm from './day-exception-form';
import DayExceptionList from './day-exception-list';
import LessonChanges from './lesson-changes';

const TABS = ['lessons', 'days'] as const;

export default function TimetableChangesScreen(): ReactNode {
    const { t } = useI18n();
    const [tab, setTab] = useState<(typeof TABS)[number]>('lessons');
    const [form, setForm] = useState<{ exception?: DayException } | null>(null);
    const tabOptions = TABS.map((value) => ({
        value,
        label: t(`timetableSetup.changes.tabs.${value}`),
    }));
    return (
        <Page
            wide
            title={t('timetableSetup.changes.title')}
            toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
            footer={
                tab === 'days' ? (
                    <Button
                        icon="plus"
                        label={t('timetableSetup.days.add')}
                        onPress={() => setForm({})}
                    />
                ) : null
            }
        >
            {tab === 'lessons' ? (
                <LessonChanges />
            ) : (
                <DayExceptionList onSelect={(exception) => setForm({ exception })} />
            )}
            {form ? (
                <DayExceptionForm exception={form.exception} onClose={() => setForm(null)} />
            ) : null}
        </Page>
    );
}
