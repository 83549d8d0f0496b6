import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Row from '@/components/layout/Row';
import MessageBox from '@/components/messages/MessageBox';
import RoundButton from '@/components/ui/RoundButton';
import { useAttachmentPicker } from '@/hooks/use-attachment-picker';
import { useMessageDraft } from '@/hooks/use-message-draft';
import { useEnqueueMessage } from '@/hooks/use-outbox';
import { useI18n } from '@/src/i18n/context';
import type { MessageAddress } from '@/src/state/outbox';
import UnsavedChangesGuard from '../../shell/unsaved-changes-guard';
import AttachmentEditor from './attachment-editor';

type Props = { address: MessageAddress };

export default function Composer({ address }: Props): ReactNode {
    const { t } = useI18n();
    const enqueueMessage = useEnqueueMessage();
    const [body, setBody] = useMessageDraft(address.conversationId);
    const [areSourcesOpen, setAreSourcesOpen] = useState(false);
    const picker = useAttachmentPicker();
    const { attachments } = picker;
    const isEmpty = body.trim() === '' && attachments.length === 0;

    async function sendDraft(): Promise<void> {
        await enqueueMessage(address, { body, attachments });
        setBody('');
        picker.removeAttachments(attachments);
        setAreSourcesOpen(false);
    }

    return (
        <>
            <UnsavedChangesGuard hasChanges={attachments.length > 0} />
            <AttachmentEditor picker={picker} hideSources={!areSourcesOpen} />
            <Row style={styles.row}>
                <RoundButton
                    variant="well"
                    icon={areSourcesOpen ? 'close' : 'paperclip'}
                    label={t(areSourcesOpen ? 'common.close' : 'messages.attach.open')}
                    onPress={() => setAreSourcesOpen(!areSourcesOpen)}
                />
                <MessageBox value={body} onChange={setBody} />
                <RoundButton
                    variant="gold"
                    icon="send"
                    label={t('common.send')}
                    disabled={isEmpty || picker.isPreparing}
                    onPress={sendDraft}
                />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-end' },
});
