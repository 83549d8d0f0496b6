import { formatFileSize, type Attachment } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import { useI18n } from '@/src/i18n/context';

type Props = { document: Omit<Attachment, 'fileId'>; onHero?: boolean; isLoading?: boolean };

export default function DocumentSummary({ document, onHero, isLoading }: Props): ReactNode {
    const { t, language } = useI18n();
    const isPdf = document.mime === 'application/pdf';
    return (
        <Row gap="sm" style={styles.shrink}>
            <IconWell
                icon={isPdf ? 'file-pdf-box' : 'file-word-box'}
                tone={isPdf ? 'danger' : 'info'}
            />
            <View style={styles.shrink}>
                <AppText variant="strong" color={onHero ? 'heroText' : 'text'} numberOfLines={2}>
                    {document.name}
                </AppText>
                <AppText variant="caption" color={onHero ? 'heroMuted' : 'muted'}>
                    {isLoading ? t('common.loading') : formatFileSize(document.size, language)}
                </AppText>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    shrink: { flexShrink: 1 },
});
