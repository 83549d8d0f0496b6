import type { NewsItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import HeroCard from '@/components/ui/HeroCard';
import Icon from '@/components/ui/Icon';
import Pill from '@/components/ui/Pill';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { formatAudience, formatExcerpt } from './newsText';

type Props = {
    item: Pick<NewsItem, 'className' | 'title' | 'authorName'>;
    timeLabel: string;
    /** The text whose first lines are shown. */
    excerpt?: string;
    isNew?: boolean;
    onPress?: () => void;
};

export default function NewsCard({ item, timeLabel, excerpt, isNew, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const card = (
        <HeroCard>
            <Row spread wrap>
                <AppText variant="label" color="gold">
                    {formatAudience(t, item.className)}
                </AppText>
                {isNew ? <Pill label={t('common.new')} /> : null}
            </Row>
            <Column gap="xs">
                <AppText variant="title" color="heroText" maxFontSizeMultiplier={1.5}>
                    {item.title}
                </AppText>
                {excerpt ? (
                    <AppText color="heroMuted" numberOfLines={3}>
                        {formatExcerpt(excerpt)}
                    </AppText>
                ) : null}
            </Column>
            <Row gap="sm">
                <Avatar name={item.authorName} size="small" variant="gold" />
                <Column grow>
                    <AppText variant="captionStrong" color="heroText">
                        {item.authorName}
                    </AppText>
                    <AppText variant="caption" color="heroMuted">
                        {timeLabel}
                    </AppText>
                </Column>
                {onPress ? <Icon name="arrow-right" color="gold" /> : null}
            </Row>
        </HeroCard>
    );
    return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
