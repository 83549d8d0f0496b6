import type { CalendarEntryKind } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, mapStyles } from '@/src/theme';
import { ENTRY_STYLES } from './entryStyles';

const DOT_SIZE = 7;
const OUTLINED_KINDS: CalendarEntryKind[] = ['makeUpDay', 'reminder'];

type Props = { kind: CalendarEntryKind };

/** Each kind has its own shape, so that colour does not carry the meaning alone. */
export default function EntryDot({ kind }: Props): ReactNode {
    const fillStyle = useFillStyles()[kind];
    const outlineStyle = useOutlineStyles()[kind];
    const paint = OUTLINED_KINDS.includes(kind) ? outlineStyle : fillStyle;
    return <View style={[styles.dot, styles[kind], paint]} />;
}

const useFillStyles = createThemedStyles(({ tones }) =>
    mapStyles(ENTRY_STYLES, ({ tone }) => ({ backgroundColor: tones[tone].text })),
);
const useOutlineStyles = createThemedStyles(({ tones }) =>
    mapStyles(ENTRY_STYLES, ({ tone }) => ({ borderWidth: 2, borderColor: tones[tone].text })),
);

const styles = StyleSheet.create({
    dot: { width: DOT_SIZE, height: DOT_SIZE },
    holiday: { borderRadius: 1 },
    makeUpDay: { borderRadius: 1 },
    test: { borderRadius: 1, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
    event: { borderRadius: DOT_SIZE },
    reminder: { borderRadius: DOT_SIZE },
});
