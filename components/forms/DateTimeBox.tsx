import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ISO_DATE_FORMAT } from '@zvono/contract';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import Sheet from '@/components/layout/Sheet';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { useColors, useIsDark } from '@/src/theme';
import type { DateTimeBoxProps } from './dateTimeBoxProps';
import PickerBox from './PickerBox';

export default function DateTimeBox({
    mode,
    label,
    value,
    onChange,
    minDate,
    maxDate,
    invalid,
}: DateTimeBoxProps): ReactNode {
    const { t, language, formatDate } = useI18n();
    const colors = useColors();
    const isDark = useIsDark();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = (): void => setIsSheetOpen(false);
    const isDate = mode === 'date';

    function selectValue(selected: Date): void {
        onChange(dayjs(selected).format(isDate ? ISO_DATE_FORMAT : 'HH:mm'));
    }

    const pickerProps = {
        mode,
        value: (value ? dayjs(isDate ? value : `2000-01-01T${value}`) : dayjs()).toDate(),
        minimumDate: minDate ? dayjs(minDate).toDate() : undefined,
        maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
        onValueChange: (_event: unknown, selected: Date) => selectValue(selected),
    };

    function openPicker(): void {
        if (Platform.OS === 'android')
            return DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
        // The iOS picker reports only changes, so its initial value could not be chosen otherwise.
        if (!value) selectValue(pickerProps.value);
        setIsSheetOpen(true);
    }

    return (
        <>
            <PickerBox
                label={label}
                valueLabel={value && isDate ? formatDate(value, 'long') : (value ?? undefined)}
                icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
                invalid={invalid}
                onPress={openPicker}
            />
            {isSheetOpen ? (
                <Sheet
                    title={label}
                    onClose={closeSheet}
                    footer={<Button label={t('common.done')} onPress={closeSheet} />}
                >
                    <DateTimePicker
                        {...pickerProps}
                        display={isDate ? 'inline' : 'spinner'}
                        locale={language === 'en' ? 'en-GB' : `${language}-BA`}
                        accentColor={colors.accent}
                        themeVariant={isDark ? 'dark' : 'light'}
                    />
                </Sheet>
            ) : null}
        </>
    );
}
