import type { IsoDate } from '@zvono/contract';

export type DateTimeBoxProps = {
    mode: 'date' | 'time';
    label: string;
    /** `YYYY-MM-DD` or `HH:mm`, by mode. */
    value: string | null | undefined;
    /** Receives null when the value is cleared. */
    onChange: (value: string | null) => void;
    minDate?: IsoDate;
    maxDate?: IsoDate;
    invalid?: boolean;
};
