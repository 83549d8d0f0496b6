import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import Chip from '@/components/ui/Chip';
import type { Option } from '@/components/ui/option';

type Props<Value> = {
    label: string;
    options: readonly Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
};

export default function ChipGroup<Value>({
    label,
    options,
    value,
    onChange,
}: Props<Value>): ReactNode {
    return (
        <Row wrap role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
}
