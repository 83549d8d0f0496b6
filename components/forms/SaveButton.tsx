import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button, { type ButtonProps } from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { useIsOffline } from '@/src/utils/useIsOffline';

/** A Button that is blocked offline and says why. */
export default function SaveButton({ disabled, ...props }: ButtonProps): ReactNode {
    const { t } = useI18n();
    const isOffline = useIsOffline();
    return (
        <>
            {isOffline ? (
                <Banner icon="cloud-off-outline" message={t('common.offlineSaveBlocked')} />
            ) : null}
            <Button {...props} disabled={disabled || isOffline} />
        </>
    );
}
