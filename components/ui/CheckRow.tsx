import type { ReactNode } from 'react';
import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

const ICONS = {
    checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
    radio: { checked: 'check-circle', unchecked: 'circle-outline' },
} as const;

type Props = {
    title: string;
    subtitle?: string | null;
    leading?: ReactNode;
    trailing?: ReactNode;
    checked: boolean;
    onPress: () => void;
    role?: keyof typeof ICONS;
};

export default function CheckRow({
    checked,
    onPress,
    role = 'checkbox',
    ...row
}: Props): ReactNode {
    const icon = (
        <Icon
            name={ICONS[role][checked ? 'checked' : 'unchecked']}
            size={24}
            color={checked ? 'selected' : 'inputBorder'}
        />
    );
    return (
        <Touchable role={role} aria-checked={checked} onPress={onPress}>
            <ListRow {...row} action={icon} />
        </Touchable>
    );
}
