import { useState, type ReactNode } from 'react';
import Chip from '@/components/ui/Chip';
import type { Option } from '@/components/ui/option';
import type { IconName } from '@/src/theme';
import OptionSheet from './OptionSheet';

type Props<Value> = {
    label: string;
    options: readonly Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    icon?: IconName;
};

export default function SelectChip<Value>({
    label,
    options,
    value,
    onChange,
    icon,
}: Props<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const valueLabel = options.find((option) => option.value === value)?.label;
    return (
        <>
            <Chip
                opensPicker
                icon={icon}
                label={valueLabel ?? label}
                accessibilityLabel={valueLabel && `${label}: ${valueLabel}`}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <OptionSheet
                    title={label}
                    options={options}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
