import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '@/components/ui/option';
import FieldFrame from './FieldFrame';
import type { FieldProps } from './fieldProps';
import OptionSheet from './OptionSheet';
import PickerBox from './PickerBox';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
    options: readonly Option<string | number | null>[];
};

/** One of many options, picked in a sheet. */
export default function SelectField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    options,
}: Props<Values, Output>): ReactNode {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);
    return (
        <FieldFrame label={label} hint={hint} error={error?.message}>
            <PickerBox
                label={label}
                valueLabel={options.find((option) => option.value === value)?.label}
                icon="chevron-down"
                invalid={Boolean(error)}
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
        </FieldFrame>
    );
}
