import type { ImportKind } from '@zvono/contract';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

type Props = { kind: ImportKind; yearId?: string };

export default function ImportButton(params: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Button
            variant="secondary"
            icon="tray-arrow-up"
            label={t('setup.import')}
            onPress={() => openScreen('Import', params)}
        />
    );
}
