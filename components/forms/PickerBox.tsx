import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useI18n } from '@/src/i18n/context';
import { CONTROL_HEIGHT, radii, spacing, useColors, type IconName } from '@/src/theme';

type Props = {
    label: string;
    valueLabel?: string;
    icon: IconName;
    invalid?: boolean;
    onPress: () => void;
};

/** Looks like a text box and opens a picker. */
export default function PickerBox({ label, valueLabel, icon, invalid, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const text = valueLabel || t('common.choose');

    function handlePress(): void {
        Keyboard.dismiss();
        onPress();
    }

    return (
        <Touchable
            aria-label={`${label}: ${text}`}
            onPress={handlePress}
            style={[
                styles.box,
                {
                    backgroundColor: colors.card,
                    borderColor: invalid ? colors.tones.danger.text : colors.inputBorder,
                },
            ]}
        >
            <AppText color={valueLabel ? 'text' : 'muted'}>{text}</AppText>
            <Icon name={icon} color="muted" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
        minHeight: CONTROL_HEIGHT,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
        borderWidth: 1,
    },
});
