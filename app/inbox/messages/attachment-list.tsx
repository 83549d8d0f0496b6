import { isImageMime, type Attachment } from '@zvono/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AfterFirstFrame from '@/components/layout/AfterFirstFrame';
import Row from '@/components/layout/Row';
import DocumentSummary from '@/components/messages/DocumentSummary';
import PhotoViewer from '@/components/messages/PhotoViewer';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { usePhotoSource } from '@/hooks/use-photo-source';
import { useI18n } from '@/src/i18n/context';
import { downloadAttachment } from '@/src/services/messagesApi';
import type { QueuedAttachment } from '@/src/state/outbox';
import { radii, TOUCH_TARGET, useColors } from '@/src/theme';
import { showError } from '@/src/utils/toast';
import { useAsyncAction } from '@/src/utils/useAsyncAction';
import { useIsOffline } from '@/src/utils/useIsOffline';

type ItemProps<Item> = { attachment: Item; onHero?: boolean };

function PhotoTile({ attachment, onHero }: ItemProps<Attachment | QueuedAttachment>): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const source = usePhotoSource(attachment);
    const isOffline = useIsOffline();
    const [hasFailed, setHasFailed] = useState(false);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Touchable
                aria-label={t('messages.attach.openPhoto', { name: attachment.name })}
                onPress={() => setIsOpen(true)}
                style={[
                    styles.photo,
                    { backgroundColor: onHero ? colors.heroControl : colors.well },
                ]}
            >
                <Icon name="image-outline" size={36} color={onHero ? 'heroText' : 'accent'} />
                {/* A photo that failed offline is mounted again, and so retried, once back online. */}
                {hasFailed && isOffline ? null : (
                    <AfterFirstFrame>
                        <Image
                            source={source}
                            accessibilityLabel={attachment.name}
                            onError={() => setHasFailed(true)}
                            style={StyleSheet.absoluteFill}
                        />
                    </AfterFirstFrame>
                )}
            </Touchable>
            {isOpen && source ? (
                <PhotoViewer
                    name={attachment.name}
                    source={source}
                    onDownload={
                        'storageKey' in attachment
                            ? undefined
                            : () => downloadAttachment(attachment)
                    }
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}

function DocumentButton({ attachment, onHero }: ItemProps<Attachment>): ReactNode {
    const { t } = useI18n();
    const { run, isPending } = useAsyncAction(() => downloadAttachment(attachment), showError);
    return (
        <Touchable
            aria-label={t('messages.attach.openDocument', { name: attachment.name })}
            onPress={run}
            style={styles.document}
        >
            <DocumentSummary document={attachment} onHero={onHero} isLoading={isPending} />
        </Touchable>
    );
}

type Props = { attachments: (Attachment | QueuedAttachment)[]; onHero?: boolean };

export default function AttachmentList({ attachments, onHero }: Props): ReactNode {
    const photos = attachments.filter(({ mime }) => isImageMime(mime));
    const documents = attachments.filter(({ mime }) => !isImageMime(mime));
    return (
        <>
            {photos.length > 0 ? (
                <Row wrap gap="xxs" style={styles.photos}>
                    {photos.map((photo, index) => (
                        <PhotoTile key={index} attachment={photo} onHero={onHero} />
                    ))}
                </Row>
            ) : null}
            {documents.map((document, index) =>
                'storageKey' in document ? (
                    <DocumentSummary key={index} document={document} onHero={onHero} />
                ) : (
                    <DocumentButton key={index} attachment={document} onHero={onHero} />
                ),
            )}
        </>
    );
}

const styles = StyleSheet.create({
    photos: { minWidth: 220, maxWidth: 340 },
    photo: {
        flexGrow: 1,
        flexBasis: '45%',
        height: 132,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.well,
    },
    document: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
