import type { ImportChange, ImportIssue, ImportRow } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import Column from '../layout/Column';
import type { RecordView } from '../layout/RecordRow';
import AppText from '../ui/AppText';
import IconWell from '../ui/IconWell';
import Pill from '../ui/Pill';
import { useFieldLabel } from './useFieldLabel';

export const IMPORT_STATUS_TONES = {
    new: 'success',
    changed: 'info',
    unchanged: 'neutral',
    invalid: 'danger',
} as const;

function RowNotes({ row: { errors, warnings, changes } }: { row: ImportRow }): ReactNode {
    const { t } = useI18n();
    const getFieldLabel = useFieldLabel();

    function formatIssue({ column, field, message }: ImportIssue): string {
        if (!column || !field) return message;
        return `${t('imports.column', { letter: column })} (${getFieldLabel(field)}): ${message}`;
    }

    function formatChange({ field, before, after }: ImportChange): string {
        return `${getFieldLabel(field)}: ${before ? `${before} → ` : ''}${after || t('common.none')}`;
    }

    const notes = [
        { tone: 'danger', lines: errors.map(formatIssue) },
        { tone: 'caution', lines: warnings.map(formatIssue) },
        { tone: 'info', lines: changes.map(formatChange) },
    ] as const;
    return notes
        .filter(({ lines }) => lines.length > 0)
        .map(({ tone, lines }) => (
            <AppText key={tone} variant="captionStrong" tone={tone}>
                {lines.join('\n')}
            </AppText>
        ));
}

export function usePreviewRowView(): RecordView<ImportRow> {
    const { t } = useI18n();

    function renderStatusPill({ status }: ImportRow): ReactNode {
        return <Pill tone={IMPORT_STATUS_TONES[status]} label={t(`imports.statuses.${status}`)} />;
    }

    return {
        columns: [
            { title: t('imports.row'), flex: 0.3, renderCell: (row) => row.rowNumber },
            { title: t('imports.result'), flex: 0.7, renderCell: renderStatusPill },
            {
                title: t('imports.record'),
                flex: 5,
                renderCell: (row) => (
                    <Column grow>
                        <AppText variant="strong">{row.title}</AppText>
                        {row.details.length > 0 ? (
                            <AppText variant="caption" color="muted">
                                {joinDetails(...row.details)}
                            </AppText>
                        ) : null}
                        <RowNotes row={row} />
                    </Column>
                ),
            },
        ],
        describeItem: (row) => ({
            title: row.title,
            subtitle: joinDetails(t(`imports.statuses.${row.status}`), ...row.details),
            leading: <IconWell text={row.rowNumber} tone={IMPORT_STATUS_TONES[row.status]} />,
            children: <RowNotes row={row} />,
        }),
    };
}
