import { sumAbsenceTotals, type AbsenceTotals } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import TotalsBar from './TotalsBar';

type Props = { title: string; totals: AbsenceTotals; maxCount: number; onPress?: () => void };

export default function TotalsRow({ title, totals, maxCount, onPress }: Props): ReactNode {
    const content = (
        <View style={styles.content}>
            <Row>
                <AppText variant="strong" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="heading">{sumAbsenceTotals(totals)}</AppText>
                {onPress ? <Icon name="chevron-right" /> : null}
            </Row>
            <TotalsBar totals={totals} maxCount={maxCount} />
        </View>
    );
    return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
    content: { paddingVertical: spacing.sm },
    title: { flex: 1 },
});
