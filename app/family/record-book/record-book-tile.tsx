import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useRecordBook } from '@/hooks/use-record-book';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export default function RecordBookTile(): ReactNode {
    const { t } = useI18n();
    const studentNo = useRecordBook().data?.studentNo;
    return (
        <MenuTile
            icon="card-account-details-outline"
            title={t('recordBook.title')}
            subtitle={studentNo && t('recordBook.tileNumber', { studentNo })}
            onPress={() => openScreen('RecordBook')}
        />
    );
}
