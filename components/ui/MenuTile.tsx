import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useFontScale, useIsWide, type IconName } from '@/src/theme';
import AppText from './AppText';
import Card from './Card';
import IconWell from './IconWell';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

type Props = { icon: IconName; title: string; subtitle?: string; onPress: () => void };

/** Goes in a TileGrid. */
export default function MenuTile({ icon, title, subtitle, onPress }: Props): ReactNode {
    const phoneColumnCount = useFontScale() > SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
    const columnCount = useIsWide() ? 3 : phoneColumnCount;
    return (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Card onPress={onPress} style={styles.tile}>
                <IconWell icon={icon} />
                <View style={styles.texts}>
                    <AppText variant="strong">{title}</AppText>
                    <AppText variant="caption" color="muted" numberOfLines={2}>
                        {subtitle ?? ' '}
                    </AppText>
                </View>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { padding: spacing.sm / 2 },
    tile: {
        flexGrow: 1,
        alignItems: 'flex-start',
        gap: spacing.xs,
        paddingVertical: 13,
        paddingRight: spacing.xxs,
    },
    texts: { alignSelf: 'stretch' },
});
