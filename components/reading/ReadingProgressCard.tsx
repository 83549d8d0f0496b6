import { getReadShare, type ReadingProgress } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import HeroCard from '@/components/ui/HeroCard';
import ProgressMeter from '@/components/ui/ProgressMeter';
import { useColors } from '@/src/theme';

const BOOK_HEIGHTS = [44, 54, 48, 58, 42, 52, 46];

type Props = { label: string; figure: string; caption: string; progress: ReadingProgress };

/** An illustration in which `readShare` of the books are gold. */
function Bookshelf({ readShare }: { readShare: number }): ReactNode {
    const colors = useColors();
    const goldCount = Math.round(readShare * BOOK_HEIGHTS.length);
    return (
        <View style={styles.shelf}>
            {BOOK_HEIGHTS.map((height, index) => {
                const backgroundColor = index < goldCount ? colors.gold : colors.heroControlBorder;
                const isLast = index === BOOK_HEIGHTS.length - 1;
                return (
                    <View
                        key={height}
                        style={[styles.book, isLast && styles.tilted, { height, backgroundColor }]}
                    >
                        <View style={[styles.stripe, { backgroundColor: colors.heroEnd }]} />
                        <View style={[styles.stripe, { backgroundColor: colors.heroEnd }]} />
                    </View>
                );
            })}
        </View>
    );
}

export default function ReadingProgressCard({
    label,
    figure,
    caption,
    progress,
}: Props): ReactNode {
    const { readCount, totalCount } = progress;
    return (
        <HeroCard>
            <Row spread wrap>
                <View style={styles.texts}>
                    <AppText variant="label" color="gold">
                        {label}
                    </AppText>
                    <AppText variant="figure" color="heroText" maxFontSizeMultiplier={1.3}>
                        {figure}
                    </AppText>
                </View>
                <Bookshelf readShare={getReadShare(progress)} />
            </Row>
            <ProgressMeter onHero label={label} value={readCount} max={totalCount} />
            <AppText variant="captionStrong" color="heroMuted">
                {caption}
            </AppText>
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    texts: { flexShrink: 1 },
    shelf: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    book: { width: 11, justifyContent: 'space-between', paddingVertical: 7, borderRadius: 3 },
    tilted: { marginLeft: 4, transform: [{ rotate: '-12deg' }] },
    stripe: { height: 2, opacity: 0.45 },
});
