import type { ImportKind, ImportRow, ImportRowStatus } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import SelectChip from '@/components/forms/SelectChip';
import ColumnMatch from '@/components/imports/ColumnMatch';
import { IMPORT_STATUS_TONES, usePreviewRowView } from '@/components/imports/usePreviewRowView';
import RecordList from '@/components/layout/RecordList';
import Row from '@/components/layout/Row';
import SplitColumns from '@/components/layout/SplitColumns';
import StatPair from '@/components/layout/StatPair';
import Banner from '@/components/ui/Banner';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import RoundButton from '@/components/ui/RoundButton';
import StatTile from '@/components/ui/StatTile';
import type { ImportDraft, ImportFlow } from '@/hooks/use-import';
import { useI18n } from '@/src/i18n/context';

const STATUS_PAIRS = [
    ['new', 'changed'],
    ['unchanged', 'invalid'],
] as const;

type Props = { kind: ImportKind; draft: ImportDraft; flow: ImportFlow };

/** Rows that need attention come first; within each rank the file's order is kept. */
function getRowRank({ status, warnings }: ImportRow): number {
    if (status === 'invalid') return 0;
    return warnings.length > 0 ? 1 : { changed: 2, new: 3, unchanged: 4 }[status];
}

function FileCard({ draft: { file, options, preview }, flow }: Omit<Props, 'kind'>): ReactNode {
    const { t } = useI18n();
    const needsSheet = preview.errors.some(({ code }) => code === 'import_sheet_ambiguous');
    return (
        <ListCard>
            <ListRow
                leading={<IconWell icon="file-table-outline" />}
                title={file.name}
                subtitle={
                    preview.rows.length > 0
                        ? t('imports.rowCount', { count: preview.rows.length })
                        : null
                }
                action={
                    <RoundButton
                        variant="well"
                        icon="file-replace-outline"
                        label={t('imports.chooseAnother')}
                        disabled={Boolean(flow.progress)}
                        onPress={flow.chooseFile}
                    />
                }
            />
            {preview.sheetNames.length > 1 ? (
                <ListRow
                    title={t('imports.sheet')}
                    subtitle={t('imports.sheetHint')}
                    action={
                        <SelectChip
                            label={t('imports.sheet')}
                            options={preview.sheetNames.map((label, value) => ({ value, label }))}
                            value={needsSheet ? options.sheetIndex : preview.sheetIndex}
                            onChange={(sheetIndex) => flow.changeOptions({ sheetIndex })}
                        />
                    }
                />
            ) : null}
        </ListCard>
    );
}

export default function ImportReview({ kind, draft, flow }: Props): ReactNode {
    const { t } = useI18n();
    const view = usePreviewRowView();
    const [statusFilter, setStatusFilter] = useState<ImportRowStatus>();
    const { rows, columns, counts, errors, warnings, newClassNames } = draft.preview;
    const visibleRows = rows
        .filter(({ status }) => !statusFilter || status === statusFilter)
        .sort(
            (first, second) =>
                getRowRank(first) - getRowRank(second) || first.rowNumber - second.rowNumber,
        )
        .map((row) => ({ ...row, id: String(row.rowNumber) }));

    const stats = STATUS_PAIRS.map((statuses) => (
        <StatPair key={statuses[0]}>
            {statuses.map((status) => (
                <StatTile
                    key={status}
                    label={t(`imports.statuses.${status}`)}
                    value={counts[status]}
                    tone={counts[status] > 0 ? IMPORT_STATUS_TONES[status] : undefined}
                    selected={status === statusFilter}
                    onPress={() => setStatusFilter(status === statusFilter ? undefined : status)}
                />
            ))}
        </StatPair>
    ));
    const header = (
        <>
            {errors.map(({ message }) => (
                <Banner key={message} tone="danger" icon="alert-circle-outline" message={message} />
            ))}
            <SplitColumns
                first={<FileCard draft={draft} flow={flow} />}
                second={
                    <ColumnMatch
                        kind={kind}
                        columns={columns}
                        initiallyExpanded={errors.some(({ field }) => field)}
                        onChange={(fields) =>
                            flow.changeOptions({ ...draft.options, fields: fields.join(',') })
                        }
                    />
                }
            />
            {rows.length > 0 ? (
                <Row wrap fill>
                    {stats}
                </Row>
            ) : null}
            {counts.invalid > 0 ? (
                <Banner
                    tone="danger"
                    icon="alert-circle-outline"
                    message={t('imports.fixErrors')}
                />
            ) : null}
            {rows.length > 0 && counts.unchanged === rows.length ? (
                <Banner tone="success" icon="check" message={t('imports.nothingToSave')} />
            ) : null}
            {newClassNames.length > 0 ? (
                <Banner
                    tone="info"
                    icon="plus-circle-outline"
                    message={t('imports.newClasses', { names: newClassNames.join(', ') })}
                />
            ) : null}
            {warnings.map(({ message }) => (
                <Banner key={message} message={message} />
            ))}
        </>
    );
    return <RecordList view={view} items={visibleRows} header={header} />;
}
