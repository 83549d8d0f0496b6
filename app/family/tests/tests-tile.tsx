import { splitTestsByDate } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useToday } from '@/hooks/use-clock';
import { useStudentTests } from '@/hooks/use-tests';
import { useFormat } from '@/src/i18n/useFormat';
import { openScreen } from '@/src/navigation/navigate';

export default function TestsTile(): ReactNode {
    const { t } = useTranslation();
    const { formatDay } = useFormat();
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
