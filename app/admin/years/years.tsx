import { countDaysBetween, formatDateSpan, type SchoolYear } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import RecordCard from '@/components/layout/RecordCard';
import type { RecordView } from '@/components/layout/RecordRow';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import HeroCard from '@/components/ui/HeroCard';
import HeroFacts from '@/components/ui/HeroFacts';
import IconWell from '@/components/ui/IconWell';
import Pill from '@/components/ui/Pill';
import ProgressMeter from '@/components/ui/ProgressMeter';
import { useToday } from '@/hooks/use-clock';
import { useCurrentYear, useYears } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import Page from '../../shell/page';
import NoYearState from './no-year-state';
import YearForm from './year-form';

const STATUS_TONES = { current: 'success', upcoming: 'info', closed: 'neutral' } as const;
const DATE_FIELDS = ['startDate', 'termSplit', 'endDate'] as const;

type YearProps = { year: SchoolYear };

function YearStatusPill({ year }: YearProps): ReactNode {
    const { t } = useI18n();
    const openStatus = useCurrentYear().data?.id === year.id ? 'current' : 'upcoming';
    const status = year.isOpen ? openStatus : 'closed';
    return <Pill tone={STATUS_TONES[status]} label={t(`setup.years.statuses.${status}`)} />;
}

function CurrentYearCard({ year }: YearProps): ReactNode {
    const { t, formatDate } = useI18n();
    const dayCount = countDaysBetween(year.startDate, year.endDate);
    const remainingDayCount = Math.min(dayCount, countDaysBetween(useToday(), year.endDate));
    const remainingLabel = t('setup.years.daysLeft', { count: remainingDayCount });
    return (
        <HeroCard>
            <Column>
                <AppText variant="label" color="gold">
                    {remainingLabel}
                </AppText>
                <AppText variant="figure" color="heroText">
                    {year.label}
                </AppText>
            </Column>
            <ProgressMeter
                onHero
                label={remainingLabel}
                value={dayCount - remainingDayCount}
                max={dayCount}
            />
            <HeroFacts
                facts={DATE_FIELDS.map((field) => ({
                    label: t(`setup.years.${field}`),
                    value: formatDate(year[field], 'numeric'),
                }))}
            />
        </HeroCard>
    );
}

export default function YearsScreen(): ReactNode {
    const { t, language, formatDate } = useI18n();
    const query = useYears();
    const currentYear = useCurrentYear().data;
    const [editor, setEditor] = useState<{ year?: SchoolYear }>();

    const view: RecordView<SchoolYear> = {
        columns: [
            { title: t('common.schoolYear'), renderCell: (year) => year.label },
            ...DATE_FIELDS.map((field) => ({
                title: t(`setup.years.${field}`),
                renderCell: (year: SchoolYear) => formatDate(year[field], 'long'),
            })),
            {
                title: t('setup.years.status'),
                renderCell: (year) => <YearStatusPill year={year} />,
            },
        ],
        describeItem: (year) => ({
            title: year.label,
            subtitle: formatDateSpan(year, language, 'numeric'),
            leading: <IconWell icon={year.isOpen ? 'calendar-range' : 'lock-outline'} />,
            trailing: <YearStatusPill year={year} />,
        }),
        onPress: (year) => setEditor({ year }),
    };
    const header = currentYear?.isOpen ? <CurrentYearCard year={currentYear} /> : null;
    const footer = currentYear ? (
        <Button icon="plus" label={t('setup.years.add')} onPress={() => setEditor({})} />
    ) : null;

    return (
        <Page wide title={t('setup.years.title')} footer={footer}>
            <QueryView query={query}>
                {(years) => (
                    <RecordCard view={view} items={years} header={header} empty={<NoYearState />} />
                )}
            </QueryView>
            {editor ? <YearForm year={editor.year} onClose={() => setEditor(undefined)} /> : null}
        </Page>
    );
}
