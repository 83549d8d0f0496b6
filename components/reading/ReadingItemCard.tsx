import type { ReadingItem, ReadingProgress } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import IconWell from '@/components/ui/IconWell';
import ProgressMeter from '@/components/ui/ProgressMeter';
import ReadingKindPill from './ReadingKindPill';

type Props = { item: ReadingItem; progress: ReadingProgress; onPress: () => void };

export default function ReadingItemCard({ item, progress, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const progressLabel = t('reading.progress', progress);
    return (
        <Card onPress={onPress}>
            <Row gap="sm">
                <IconWell icon="book-open-page-variant-outline" />
                <Column grow>
                    <AppText variant="strong">{item.title}</AppText>
                    {item.author ? (
                        <AppText variant="caption" color="muted">
                            {item.author}
                        </AppText>
                    ) : null}
                </Column>
                <Icon name="chevron-right" />
            </Row>
            <ProgressMeter
                label={progressLabel}
                value={progress.readCount}
                max={progress.totalCount}
            />
            <Row spread wrap>
                <AppText variant="captionStrong">{progressLabel}</AppText>
                <ReadingKindPill mandatory={item.mandatory} />
            </Row>
        </Card>
    );
}
