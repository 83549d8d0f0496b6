import { getSiteName, type Link } from '@zvono/contract';
import type { ReactNode } from 'react';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { copyUrl, isShareAvailable, shareLink } from '@/src/services/webLinks';
import { showSuccess } from '@/src/utils/toast';

type Props = { link: Link; onClose: () => void };

export default function ShareLinkSheet({ link, onClose }: Props): ReactNode {
    const { t } = useI18n();

    async function handleCopy(): Promise<void> {
        await copyUrl(link.url);
        onClose();
        showSuccess(t('links.copied'));
    }

    // iOS presents its share sheet on this modal, so the modal closes afterwards.
    async function handleShare(): Promise<void> {
        await shareLink(link);
        onClose();
    }

    const footer = (
        <>
            <Button icon="content-copy" label={t('links.copy')} onPress={handleCopy} />
            {isShareAvailable() ? (
                <Button
                    variant="secondary"
                    icon="share-variant-outline"
                    label={t('links.share')}
                    onPress={handleShare}
                />
            ) : null}
        </>
    );
    return (
        <Sheet eyebrow={getSiteName(link.url)} title={link.title} footer={footer} onClose={onClose}>
            <AppText color="muted" selectable>
                {link.url}
            </AppText>
        </Sheet>
    );
}
