import type { StudentReadingItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from '@/components/layout/Row';
import Icon from '@/components/ui/Icon';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import ReadingKindPill from './ReadingKindPill';

type Props = {
    item: StudentReadingItem;
    /** Undefined for a parent, who only sees the mark. */
    onToggle?: () => void;
};

export default function ReadingRow({ item, onToggle }: Props): ReactNode {
    const { t } = useI18n();
    const checkbox = item.read ? (
        <Icon name="check-circle" size={28} tone="success" />
    ) : (
        <Icon name="circle-outline" size={28} color="inputBorder" />
    );
    const row = (
        <ListRow
            title={item.title}
            subtitle={item.author}
            leading={
                item.read ? (
                    <IconWell icon="book-check-outline" tone="success" />
                ) : (
                    <IconWell icon="book-open-page-variant-outline" />
                )
            }
            action={onToggle && checkbox}
        >
            <Row wrap gap="xxs" style={styles.pills}>
                <ReadingKindPill mandatory={item.mandatory} />
                {item.read && !onToggle ? (
                    <Pill tone="success" icon="check" label={t('reading.read')} />
                ) : null}
            </Row>
        </ListRow>
    );
    if (!onToggle) return row;
    return (
        <Touchable role="checkbox" aria-checked={item.read} onPress={onToggle}>
            {row}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pills: { marginTop: spacing.xxs },
});
