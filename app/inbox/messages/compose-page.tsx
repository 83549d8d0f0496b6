import { StackActions, useNavigation } from '@react-navigation/native';
import { Refusal } from '@zvono/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import FieldFrame from '@/components/forms/FieldFrame';
import FormError from '@/components/forms/FormError';
import { submitForm } from '@/components/forms/submitForm';
import Column from '@/components/layout/Column';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { useAttachmentPicker } from '@/hooks/use-attachment-picker';
import { useEnqueueMessage } from '@/hooks/use-outbox';
import { useI18n } from '@/src/i18n/context';
import type { MessageAddress } from '@/src/state/outbox';
import Page from '../../shell/page';
import UnsavedChangesGuard from '../../shell/unsaved-changes-guard';
import AttachmentEditor from './attachment-editor';

export type NewAddress = Omit<MessageAddress, 'conversationId'>;

type Props<Values extends FieldValues, Output> = {
    title: string;
    sendLabel: string;
    form: UseFormReturn<Values, unknown, Output>;
    buildAddress: (values: Output) => NewAddress;
    children: ReactNode;
};

/** The frame of a form that starts a conversation. It queues the message, so it works offline. */
export default function ComposePage<Values extends FieldValues, Output extends { body: string }>({
    title,
    sendLabel,
    form,
    buildAddress,
    children,
}: Props<Values, Output>): ReactNode {
    const { t } = useI18n();
    const navigation = useNavigation();
    const enqueueMessage = useEnqueueMessage();
    const picker = useAttachmentPicker();
    const { isDirty } = useFormState({ control: form.control });
    const [sentAddress, setSentAddress] = useState<MessageAddress>();
    const { attachments } = picker;

    // Navigates after the render that turns the guard off.
    useEffect(() => {
        if (!sentAddress) return;
        const { conversationId, target } = sentAddress;
        if (target.kind === 'class') navigation.goBack();
        else navigation.dispatch(StackActions.replace('Thread', { conversationId }));
    }, [navigation, sentAddress]);

    async function sendMessage(values: Output): Promise<void> {
        const { body } = values;
        if (!body && attachments.length === 0)
            throw new Refusal('message_empty', { field: 'body' });
        const address = { ...buildAddress(values), conversationId: randomUUID() };
        await enqueueMessage(address, { body, attachments });
        setSentAddress(address);
    }

    const footer = (
        <>
            <FormError control={form.control} />
            <Button
                icon="send"
                label={sendLabel}
                disabled={picker.isPreparing || sentAddress !== undefined}
                onPress={() => submitForm(form, sendMessage)}
            />
        </>
    );
    return (
        <Page title={title} footer={footer}>
            <UnsavedChangesGuard hasChanges={!sentAddress && (isDirty || attachments.length > 0)} />
            {children}
            <Card>
                <FieldFrame label={t('messages.attach.label')} hint={t('messages.attach.hint')}>
                    <Column gap="xs">
                        <AttachmentEditor picker={picker} />
                    </Column>
                </FieldFrame>
            </Card>
        </Page>
    );
}
