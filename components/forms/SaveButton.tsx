import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button, { type ButtonProps } from '@/components/ui/Button';
import { useIsOffline } from '@/src/utils/useIsOffline';

/** A Button that is blocked offline and says why. */
export default function SaveButton({ disabled, ...props }: ButtonProps): ReactNode {
    const { t } = useTranslation();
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
