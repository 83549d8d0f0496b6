import type { CSSProperties, ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import { useI18n } from '@/src/i18n/context';
import { CONTROL_HEIGHT, fonts, radii, spacing, useColors } from '@/src/theme';
import type { DateTimeBoxProps } from './dateTimeBoxProps';

export default function DateTimeBox({
    mode,
    label,
    value,
    onChange,
    minDate,
    maxDate,
    invalid,
}: DateTimeBoxProps): ReactNode {
    const { formatDate } = useI18n();
    const colors = useColors();
    return (
        <>
            <input
                type={mode}
                aria-label={label}
                aria-invalid={invalid}
                value={value ?? ''}
                min={minDate}
                max={maxDate}
                onChange={(event) => onChange(event.target.value || null)}
                style={{
                    ...inputStyle,
                    color: colors.text,
                    backgroundColor: colors.card,
                    borderColor: invalid ? colors.tones.danger.text : colors.inputBorder,
                }}
            />
            {/* The browser's locale decides whether day or month comes first, so the date is spelled out. */}
            {mode === 'date' && value ? (
                <AppText variant="caption" color="muted">
                    {formatDate(value, 'long')}
                </AppText>
            ) : null}
        </>
    );
}

const inputStyle: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingInline: spacing.md,
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: radii.control,
    fontFamily: fonts.medium,
    fontSize: '1rem',
};
