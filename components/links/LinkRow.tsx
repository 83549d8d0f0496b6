import { getSiteName, type Link } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import RoundButton from '../ui/RoundButton';
import Touchable from '../ui/Touchable';

const HERO_COLORS = {
    title: 'heroText',
    description: 'heroMuted',
    site: 'gold',
    button: 'hero',
} as const;
const CARD_COLORS = {
    title: 'text',
    description: 'muted',
    site: 'accent',
    button: 'plain',
} as const;

type Props = {
    link: Link;
    onOpen: () => void;
    onToggleFavourite: () => unknown;
    onShare: () => void;
};

/** A pinned link is coloured for a HeroCard, any other for a ListCard. */
export default function LinkRow({ link, onOpen, onToggleFavourite, onShare }: Props): ReactNode {
    const { t } = useI18n();
    const { title, description, favourite } = link;
    const colors = link.pinned ? HERO_COLORS : CARD_COLORS;
    return (
        <Row gap="xxs">
            <Touchable onPress={onOpen} style={styles.texts}>
                <AppText variant="strong" color={colors.title}>
                    {title}
                </AppText>
                {description ? (
                    <AppText variant="caption" color={colors.description}>
                        {description}
                    </AppText>
                ) : null}
                <Row gap="xxs">
                    <AppText variant="captionStrong" color={colors.site}>
                        {getSiteName(link.url)}
                    </AppText>
                    <Icon name="arrow-top-right" size={14} color={colors.site} />
                </Row>
            </Touchable>
            <RoundButton
                icon={favourite ? 'star' : 'star-outline'}
                variant={favourite ? 'gold' : colors.button}
                label={t(favourite ? 'links.removeFavourite' : 'links.addFavourite', { title })}
                onPress={onToggleFavourite}
            />
            <RoundButton
                icon="share-variant-outline"
                variant={colors.button}
                label={t('links.copyOrShare', { title })}
                onPress={onShare}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    texts: { flex: 1, gap: 2, paddingVertical: spacing.sm, paddingRight: spacing.xxs },
});
