import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { spacing, useColors } from '@/src/theme';
import ListRow from './ListRow';

type Props = {
    title: string;
    subtitle?: string;
    leading?: ReactNode;
    value: boolean;
    onChange: (value: boolean) => void;
};

export default function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
    const colors = useColors();
    return (
        <ListRow
            {...row}
            action={
                <Switch
                    aria-label={row.title}
                    value={value}
                    onValueChange={onChange}
                    color={colors.selected}
                    trackColor={{ false: colors.inputBorder, true: colors.switchTrack }}
                    style={styles.switch}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    // A browser's switch is only 20 high by default.
    switch: { marginLeft: spacing.xxs, ...Platform.select({ web: { width: 52, height: 26 } }) },
});
