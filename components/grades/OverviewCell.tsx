import { formatAverage, type ClassOverviewCell } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { useI18n } from '@/src/i18n/context';
import { radii, useColors } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

type Props = { cell: ClassOverviewCell; studentName: string; width: number };

/** The average, below the final grade once there is one. A failing cell has an outline as well as a colour. */
export default function OverviewCell({ cell, studentName, width }: Props): ReactNode {
    const { t, language } = useI18n();
    const { danger } = useColors().tones;
    const { subjectName, finalValue, isFailing } = cell;
    const average = formatAverage(cell.average, language);
    const tone = isFailing ? 'danger' : undefined;
    return (
        <View
            accessible
            role="img"
            aria-label={joinDetails(
                studentName,
                subjectName,
                average,
                finalValue !== null && t('grades.finalValue', { value: finalValue }),
                isFailing && t('classBook.overview.failing'),
            )}
            style={[
                styles.cell,
                { width },
                isFailing && {
                    backgroundColor: danger.background,
                    borderColor: danger.text,
                    borderWidth: 1,
                },
            ]}
        >
            {finalValue ? (
                <AppText variant="strong" tone={tone}>
                    {finalValue}
                </AppText>
            ) : null}
            <AppText
                variant={finalValue ? 'caption' : 'captionStrong'}
                color={finalValue ? 'muted' : 'text'}
                tone={tone}
            >
                {average}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: {
        flexGrow: 1,
        marginVertical: 2,
        borderRadius: radii.well,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
