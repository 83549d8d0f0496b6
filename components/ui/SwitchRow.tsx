import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { useColors } from '@/src/theme';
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
                    color={colors.chartLine}
                />
            }
        />
    );
}
