import { splitTestsByDate } from '@zvono/contract';
import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useToday } from '@/hooks/use-clock';
import { useStudentTests } from '@/hooks/use-tests';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function TestsTile(): ReactNode {
    const { t, formatDay } = useI18n();
    const today = useToday();
    const tests = useStudentTests().data;
    const nextTest = splitTestsByDate(tests ?? [], today).upcoming.at(0);
    const subtitle = nextTest
        ? t('tests.nextOn', { day: formatDay(nextTest.date, today) })
        : t('tests.noUpcoming');
    return (
        <MenuTile
            icon="file-document-edit-outline"
            title={t('tests.title')}
            subtitle={tests && subtitle}
            onPress={() => openScreen('Tests')}
        />
    );
}
