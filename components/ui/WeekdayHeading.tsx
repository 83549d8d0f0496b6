import { formatWeekday } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { MAX_GRID_FONT_SCALE } from '@/src/theme';
import AppText from './AppText';

type Props = { weekday: number; abbreviated: boolean };

/** The heading of one of a grid's equally wide columns. */
export default function WeekdayHeading({ weekday, abbreviated }: Props): ReactNode {
    const { language } = useI18n();
    return (
        <AppText
            variant="label"
            color="accent"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.heading}
        >
            {formatWeekday(weekday, language, abbreviated ? 'weekdayShort' : 'weekday')}
        </AppText>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1 },
});
