import type { ImportKind } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { openScreen } from '@/src/navigation/navigate';

type Props = { kind: ImportKind; yearId?: string };

export default function ImportButton(params: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Button
            variant="secondary"
            icon="tray-arrow-up"
            label={t('setup.import')}
            onPress={() => openScreen('Import', params)}
        />
    );
}
