import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import Column from '../layout/Column';
import AppText from './AppText';

type Props = { facts: { label: string; value: string }[] };

/** Labelled values for a HeroCard. Empty values are left out. */
export default function HeroFacts({ facts }: Props): ReactNode {
    return (
        <View style={styles.facts}>
            {facts
                .filter(({ value }) => value)
                .map(({ label, value }) => (
                    <Column key={label} style={styles.fact}>
                        <AppText variant="caption" color="heroMuted">
                            {label}
                        </AppText>
                        <AppText variant="strong" color="heroText" selectable>
                            {value}
                        </AppText>
                    </Column>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
    fact: { maxWidth: '100%' },
});
