import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useRecordBook } from '@/hooks/use-record-book';
import { openScreen } from '@/src/navigation/navigate';

export default function RecordBookTile(): ReactNode {
    const { t } = useTranslation();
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
