import { isImageMime } from '@zvono/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Row from '@/components/layout/Row';
import DocumentSummary from '@/components/messages/DocumentSummary';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import RoundButton from '@/components/ui/RoundButton';
import type { AttachmentPicker } from '@/hooks/use-attachment-picker';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, useColors } from '@/src/theme';

const SOURCE_ICONS = {
    camera: 'camera-outline',
    gallery: 'image-outline',
    files: 'file-document-outline',
} as const;

type Props = { picker: AttachmentPicker; hideSources?: boolean };

/** The sources are inline buttons because iOS cannot open a picker from a sheet that is closing. */
export default function AttachmentEditor({ picker, hideSources }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const { attachments, errors, sources } = picker;
    return (
        <>
            {attachments.length > 0 ? (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.list}
                >
                    {attachments.map((attachment) => (
                        <Row
                            key={attachment.uri}
                            gap="xxs"
                            style={[
                                styles.item,
                                { backgroundColor: colors.page, borderColor: colors.border },
                            ]}
                        >
                            {isImageMime(attachment.mime) ? (
                                <Image
                                    source={attachment.uri}
                                    accessibilityLabel={attachment.name}
                                    style={styles.thumbnail}
                                />
                            ) : (
                                <DocumentSummary document={attachment} />
                            )}
                            <RoundButton
                                variant="plain"
                                icon="close"
                                label={t('messages.attach.remove', { name: attachment.name })}
                                onPress={() => picker.removeAttachments([attachment])}
                            />
                        </Row>
                    ))}
                </ScrollView>
            ) : null}
            {errors.length > 0 ? (
                <Banner tone="danger" icon="alert-circle-outline" message={errors.join('\n')} />
            ) : null}
            {hideSources ? null : (
                <Row wrap>
                    {sources.map((source) => (
                        <Button
                            key={source}
                            compact
                            variant="secondary"
                            icon={SOURCE_ICONS[source]}
                            label={t(`messages.attach.${source}`)}
                            disabled={picker.isPreparing}
                            onPress={() => picker.addAttachments(source)}
                            style={styles.source}
                        />
                    ))}
                </Row>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.xs },
    item: {
        maxWidth: 260,
        paddingVertical: spacing.xxs,
        paddingLeft: spacing.xs,
        borderRadius: radii.control,
        borderWidth: 1,
    },
    thumbnail: { width: 56, height: 56, marginLeft: -spacing.xxs, borderRadius: radii.well },
    source: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
