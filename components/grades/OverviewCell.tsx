import { formatAverage, type ClassOverviewCell } from '@zvono/contract';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import AppText from '@/components/ui/AppText';
import { useI18n } from '@/src/i18n/context';
import { createThemedStyles, radii } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

type Props = { cell: ClassOverviewCell; studentName: string; widthStyle: TextStyle };

/**
 * The average, below the final grade once there is one. A failing cell has an outline as well as a colour.
 * It is a text without a view around it, because a class has hundreds of cells.
 */
export default function OverviewCell({ cell, studentName, widthStyle }: Props): ReactNode {
    const { t, language } = useI18n();
    const styles = useStyles();
    const { subjectName, finalValue, isFailing } = cell;
    const average = formatAverage(cell.average, language);
    const tone = isFailing ? 'danger' : undefined;
    return (
        <AppText
            accessible
            role="img"
            aria-label={joinDetails(
                studentName,
                subjectName,
                average,
                finalValue !== null && t('grades.finalValue', { value: finalValue }),
                isFailing && t('classBook.overview.failing'),
            )}
            variant={finalValue ? 'caption' : 'captionStrong'}
            color={finalValue ? 'muted' : 'text'}
            tone={tone}
            align="center"
            style={[
                styles.cell,
                finalValue ? styles.twoLines : styles.oneLine,
                isFailing && styles.failing,
                widthStyle,
            ]}
        >
            {finalValue ? (
                <AppText variant="captionStrong" tone={tone} style={styles.finalValue}>
                    {`${finalValue}\n`}
                </AppText>
            ) : null}
            {average}
        </AppText>
    );
}

const useStyles = createThemedStyles(({ tones, transparent }) => ({
    cell: {
        flexGrow: 1,
        flexShrink: 0,
        alignSelf: 'center',
        borderRadius: radii.well,
        borderWidth: 1,
        borderColor: transparent,
    },
    oneLine: { paddingVertical: 12 },
    twoLines: { paddingVertical: 3 },
    failing: { backgroundColor: tones.danger.background, borderColor: tones.danger.text },
    finalValue: { fontSize: 15 },
}));
