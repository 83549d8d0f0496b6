import { GRADE_VALUES } from '@zvono/contract';
import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { createThemedStyles, getGradeTone, radii, TOUCH_TARGET, useColors } from '@/src/theme';

type Props = {
    label: string;
    /** Null when none is picked. Without it the five are plain buttons instead of a choice. */
    value?: number | null;
    onSelect: (value: number) => void;
    /** For a picker beside a text box, which the keyboard uses instead. */
    skipsKeyboardFocus?: boolean;
};

export default function GradePicker({
    label,
    value,
    onSelect,
    skipsKeyboardFocus,
}: Props): ReactNode {
    const colors = useColors();
    const styles = useStyles();
    const isChoice = value !== undefined;
    return (
        <Row role={isChoice ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
            {GRADE_VALUES.map((option) => {
                const isSelected = option === value;
                const tone = isSelected || !isChoice ? getGradeTone(option) : undefined;
                const toneColors = colors.tones[getGradeTone(option)];
                return (
                    <Touchable
                        key={option}
                        role={isChoice ? 'radio' : 'button'}
                        aria-checked={isChoice ? isSelected : undefined}
                        tabIndex={skipsKeyboardFocus ? -1 : 0}
                        onPress={() => onSelect(option)}
                        style={[
                            styles.button,
                            tone && { backgroundColor: toneColors.background },
                            isSelected && { borderColor: toneColors.text, borderWidth: 2 },
                        ]}
                    >
                        <AppText variant="heading" color="muted" tone={tone}>
                            {option}
                        </AppText>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: { gap: 6 },
    button: {
        flexGrow: 1,
        flexBasis: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        borderRadius: radii.well,
        borderWidth: 1,
        borderColor: colors.border,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
