import type { ReadingItem, ReadingProgress } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import ProgressMeter from '@/components/ui/ProgressMeter';
import RoundButton from '@/components/ui/RoundButton';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import ReadingKindPill from './ReadingKindPill';

type Props = {
    item: ReadingItem;
    progress: ReadingProgress;
    onShowReaders: () => void;
    onEdit?: () => void;
};

export default function ReadingItemCard({
    item,
    progress,
    onShowReaders,
    onEdit,
}: Props): ReactNode {
    const { t } = useI18n();
    const progressLabel = t('reading.progress', progress);
    const editLabel = `${t('common.edit')}: ${item.title}`;
    return (
        <ListCard>
            <ListRow
                title={item.title}
                subtitle={item.author}
                leading={<IconWell icon="book-open-page-variant-outline" />}
                action={
                    onEdit ? (
                        <RoundButton
                            icon="pencil-outline"
                            variant="well"
                            label={editLabel}
                            onPress={onEdit}
                        />
                    ) : null
                }
            />
            <Touchable onPress={onShowReaders} style={styles.progress}>
                <Row spread wrap>
                    <ReadingKindPill mandatory={item.mandatory} />
                    <Row gap="xxs" style={styles.count}>
                        <AppText variant="captionStrong">{progressLabel}</AppText>
                        <Icon name="chevron-right" />
                    </Row>
                </Row>
                <ProgressMeter
                    label={item.title}
                    value={progress.readCount}
                    max={progress.totalCount}
                />
            </Touchable>
        </ListCard>
    );
}

const styles = StyleSheet.create({
    progress: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
    count: { flexShrink: 1 },
});
