import {
    EXPORT_KINDS,
    findCurrentYear,
    type ExportKind,
    type SchoolClass,
    type SchoolYear,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { listNameOptions } from '@/components/forms/options';
import SelectChip from '@/components/forms/SelectChip';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import YearChip from '@/components/school/YearChip';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import HeroCard from '@/components/ui/HeroCard';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import RoundButton from '@/components/ui/RoundButton';
import { useClasses, useYears } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { downloadExport } from '@/src/services/exportsApi';
import type { IconName } from '@/src/theme';
import { combineQueries } from '@/src/utils/queryState';
import Page from '../../shell/page';
import NoYearState from '../years/no-year-state';

const EXPORT_ICONS: Record<ExportKind, IconName> = {
    students: 'account-group-outline',
    grades: 'chart-line',
    absences: 'account-clock-outline',
};

function ExportList({
    years,
    classes,
}: {
    years: SchoolYear[];
    classes: SchoolClass[];
}): ReactNode {
    const { t } = useI18n();
    const [yearId, setYearId] = useState<string>();
    const [classId, setClassId] = useState<string | null>(null);
    const year = years.find(({ id }) => id === yearId) ?? findCurrentYear(years);
    if (!year) return <NoYearState />;

    const yearClasses = classes.filter((schoolClass) => schoolClass.yearId === year.id);
    const schoolClass = yearClasses.find(({ id }) => id === classId);
    const params = { yearId: year.id, classId: schoolClass?.id };
    const scopeLabel = schoolClass ? `${year.label} ${schoolClass.name}` : year.label;
    return (
        <>
            <Row wrap>
                <YearChip years={years} yearId={year.id} onChange={setYearId} />
                <SelectChip
                    icon="account-group-outline"
                    label={t('common.class')}
                    options={[
                        { value: null, label: t('common.allClasses') },
                        ...listNameOptions(yearClasses),
                    ]}
                    value={schoolClass?.id ?? null}
                    onChange={setClassId}
                />
            </Row>
            <ListCard>
                {EXPORT_KINDS.map((kind) => {
                    const name = t(`classBook.exports.${kind}`);
                    return (
                        <ListRow
                            key={kind}
                            leading={<IconWell icon={EXPORT_ICONS[kind]} />}
                            title={name}
                            subtitle={t(`classBook.exports.${kind}Hint`)}
                            action={
                                <RoundButton
                                    variant="gold"
                                    icon="tray-arrow-down"
                                    label={t('classBook.exports.downloadKind', { name })}
                                    onPress={() =>
                                        downloadExport(kind, params, `${name} ${scopeLabel}`)
                                    }
                                />
                            }
                        />
                    );
                })}
            </ListCard>
            <Banner
                tone="info"
                icon="shield-lock-outline"
                message={t('classBook.exports.privacy')}
            />
        </>
    );
}

export default function ExportsScreen(): ReactNode {
    const { t } = useI18n();
    const query = combineQueries({ years: useYears(), classes: useClasses() });
    return (
        <Page wide title={t('classBook.exports.title')}>
            <HeroCard>
                <Column gap="xxs">
                    <AppText variant="title" color="heroText">
                        {t('classBook.exports.heading')}
                    </AppText>
                    <AppText color="heroMuted">{t('classBook.exports.intro')}</AppText>
                </Column>
            </HeroCard>
            <QueryView query={query}>{(data) => <ExportList {...data} />}</QueryView>
        </Page>
    );
}
