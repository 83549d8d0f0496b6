import {
    IMPORT_FIELDS,
    type ImportColumn,
    type ImportField,
    type ImportKind,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import SelectChip from '../forms/SelectChip';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import IconWell from '../ui/IconWell';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import { useFieldLabel } from './useFieldLabel';

type Props = {
    columns: ImportColumn[];
    initiallyExpanded: boolean;
    /** Receives the field of every column. */
    onChange: (fields: (ImportField | null)[]) => void;
    kind: ImportKind;
};

/** Shows which field each column was matched with, and lets the user correct it. */
export default function ColumnMatch({
    kind,
    columns,
    initiallyExpanded,
    onChange,
}: Props): ReactNode {
    const { t } = useI18n();
    const getFieldLabel = useFieldLabel();
    const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
    const filledColumns = columns.filter(({ title, sample }) => title || sample);
    const skippedTitles = filledColumns
        .filter(({ field }) => !field)
        .map(({ title, letter }) => title || letter);
    const options = [
        { value: null, label: t('imports.skipColumn') },
        ...IMPORT_FIELDS[kind].map((field) => ({ value: field, label: getFieldLabel(field) })),
    ];

    /** A field belongs to one column, so its previous column loses it. */
    function assignField(target: ImportColumn, field: ImportField | null): void {
        onChange(
            columns.map((column) => {
                if (column === target) return field;
                return column.field === field ? null : column.field;
            }),
        );
    }

    return (
        <ListCard>
            <ListRow
                leading={<IconWell icon="table-column" />}
                title={t('imports.matchedColumns', {
                    value: filledColumns.length - skippedTitles.length,
                    total: filledColumns.length,
                })}
                subtitle={
                    skippedTitles.length > 0
                        ? t('imports.skippedColumns', { titles: skippedTitles.join(', ') })
                        : t('imports.checkColumns')
                }
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {(isExpanded ? filledColumns : []).map((column) => (
                <Row key={column.letter} wrap gap="sm" style={styles.column}>
                    <IconWell text={column.letter} tone={column.field ? 'success' : 'neutral'} />
                    <Column style={styles.texts}>
                        <AppText variant="strong" numberOfLines={2}>
                            {column.title}
                        </AppText>
                        <AppText variant="caption" color="muted" numberOfLines={1}>
                            {column.sample}
                        </AppText>
                    </Column>
                    <SelectChip
                        label={t('imports.column', { letter: column.letter })}
                        options={options}
                        value={column.field}
                        onChange={(field) => assignField(column, field)}
                    />
                </Row>
            ))}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    column: { paddingVertical: spacing.xs },
    texts: { flexGrow: 1, flexBasis: 80 },
});
