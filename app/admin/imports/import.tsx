import { findCurrentYear, IMPORT_KINDS, type ImportKind, type SchoolYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import SaveButton from '@/components/forms/SaveButton';
import SelectChip from '@/components/forms/SelectChip';
import ImportGuide from '@/components/imports/ImportGuide';
import ImportProgress from '@/components/imports/ImportProgress';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import YearChip from '@/components/school/YearChip';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import EmptyState from '@/components/ui/EmptyState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useImport, type ImportFlow } from '@/hooks/use-import';
import { useYears } from '@/hooks/use-school';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import { downloadImportTemplate } from '@/src/services/importsApi';
import { useIsWide } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import NoYearState from '../years/no-year-state';
import ImportReview from './import-review';
import MissingBellsBanner from './missing-bells-banner';

type ImportPageProps = { kind: ImportKind; year: SchoolYear; toolbar: ReactNode };

function ImportAction({ flow }: { flow: ImportFlow }): ReactNode {
    const { t } = useI18n();
    if (flow.progress) return <ImportProgress {...flow.progress} />;
    const preview = flow.draft?.preview;
    const canSave = preview && !preview.committed && preview.counts.invalid === 0;
    const saveCount = canSave ? preview.counts.new + preview.counts.changed : 0;
    return saveCount > 0 ? (
        <SaveButton label={t('imports.save', { count: saveCount })} onPress={flow.saveDraft} />
    ) : (
        <SaveButton
            icon="tray-arrow-up"
            label={t(preview ? 'imports.chooseAnother' : 'imports.chooseFile')}
            onPress={flow.chooseFile}
        />
    );
}

function ImportPage({ kind, year, toolbar }: ImportPageProps): ReactNode {
    const { t } = useI18n();
    const { schoolName } = useMembership();
    const flow = useImport(kind, year.id);
    const { draft, errorMessage } = flow;
    const isReviewing = draft !== undefined && !draft.preview.committed;

    const footer = (
        <>
            {errorMessage ? (
                <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
            ) : null}
            <ImportAction flow={flow} />
        </>
    );
    return (
        <Page
            wide
            title={t('imports.title')}
            eyebrow={joinDetails(schoolName, year.label)}
            scroll={!isReviewing}
            toolbar={toolbar}
            footer={footer}
        >
            {kind === 'timetable' && !draft?.preview.committed ? (
                <MissingBellsBanner
                    onFormClose={() => draft && flow.changeOptions(draft.options)}
                />
            ) : null}
            {draft ? null : (
                <ImportGuide
                    kind={kind}
                    onDownloadTemplate={() =>
                        downloadImportTemplate(kind, t(`imports.kinds.${kind}`))
                    }
                />
            )}
            {isReviewing ? <ImportReview kind={kind} draft={draft} flow={flow} /> : null}
            {draft?.preview.committed ? (
                <EmptyState
                    icon="check-bold"
                    title={t('imports.saved')}
                    message={t('imports.savedSummary', draft.preview.counts)}
                    action={{
                        variant: 'secondary',
                        label: t('imports.openChecklist'),
                        onPress: () => openScreen('Overview'),
                    }}
                />
            ) : null}
        </Page>
    );
}

export default function ImportScreen(): ReactNode {
    const { t } = useI18n();
    const params = useScreenParams<'Import'>();
    const setParams = useSetScreenParams<'Import'>();
    const isWide = useIsWide();
    const query = useYears();
    const kind = IMPORT_KINDS.find((candidate) => candidate === params.kind) ?? 'students';
    const openYears = query.data?.filter(({ isOpen }) => isOpen) ?? [];
    const year = openYears.find(({ id }) => id === params.yearId) ?? findCurrentYear(openYears);

    if (!year) {
        return (
            <Page wide title={t('imports.title')}>
                <QueryView query={query}>{() => <NoYearState />}</QueryView>
            </Page>
        );
    }
    const kindPicker = {
        options: IMPORT_KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) })),
        value: kind,
        onChange: (value: ImportKind): void => setParams({ kind: value }),
    };
    // The four segments do not fit on one line of a phone.
    const toolbar = (
        <Row wrap>
            {isWide ? (
                <Column grow>
                    <SegmentedControl {...kindPicker} />
                </Column>
            ) : (
                <>
                    <AppText variant="strong">{t('imports.kind')}</AppText>
                    <SelectChip label={t('imports.kind')} {...kindPicker} />
                </>
            )}
            <YearChip
                years={openYears}
                yearId={year.id}
                onChange={(yearId) => setParams({ yearId })}
            />
        </Row>
    );
    return <ImportPage key={`${kind} ${year.id}`} kind={kind} year={year} toolbar={toolbar} />;
}
