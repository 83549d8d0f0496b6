import { addDays, type IsoDate } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Sheet from '@/components/layout/Sheet';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import { useI18n } from '@/src/i18n/context';
import ChipGroup from './ChipGroup';
import DateTimeBox from './DateTimeBox';

const SHORTCUT_DAY_OFFSETS = [0, -1, -2];

type Props = {
    value: IsoDate;
    today: IsoDate;
    onChange: (date: IsoDate) => void;
    minDate?: IsoDate;
    maxDate?: IsoDate;
};

/** A browser lets a date outside `minDate` and `maxDate` be typed, so the caller still checks it. */
export default function DateChip({ value, today, onChange, ...limits }: Props): ReactNode {
    const { t, formatDay } = useI18n();
    const [isOpen, setIsOpen] = useState(false);
    const [draft, setDraft] = useState<IsoDate | null>(value);
    const label = formatDay(value, today);
    const shortcuts = SHORTCUT_DAY_OFFSETS.map((offset) => addDays(today, offset)).map((date) => ({
        value: date,
        label: formatDay(date, today),
    }));

    function openSheet(): void {
        setDraft(value);
        setIsOpen(true);
    }

    function selectDate(date: IsoDate): void {
        setIsOpen(false);
        onChange(date);
    }

    return (
        <>
            <Chip
                opensPicker
                label={label}
                accessibilityLabel={`${t('common.date')}: ${label}`}
                onPress={openSheet}
            />
            {isOpen ? (
                <Sheet
                    title={t('common.chooseDate')}
                    onClose={() => setIsOpen(false)}
                    footer={
                        <Button
                            label={t('common.done')}
                            onPress={() => selectDate(draft ?? value)}
                        />
                    }
                >
                    <ChipGroup
                        label={t('common.recentDays')}
                        options={shortcuts}
                        value={draft ?? undefined}
                        onChange={selectDate}
                    />
                    <DateTimeBox
                        mode="date"
                        label={t('common.date')}
                        value={draft}
                        onChange={setDraft}
                        {...limits}
                    />
                </Sheet>
            ) : null}
        </>
    );
}
