import {
    conversationSubjectSchema,
    messageBodySchema,
    Refusal,
    type Contact,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import SelectField from '@/components/forms/SelectField';
import TextField from '@/components/forms/TextField';
import QueryView from '@/components/layout/QueryView';
import NotJoinedBanner from '@/components/messages/NotJoinedBanner';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import { useContacts } from '@/hooks/use-conversations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import Page from '../../shell/page';
import ComposePage, { type NewAddress } from './compose-page';
import { getContactKey, listClassOptions, listContactOptions } from './recipient-options';

const formSchema = z.object({
    recipient: z.string(),
    subject: conversationSubjectSchema,
    body: messageBodySchema,
});

/** A family's link names the teacher; a teacher's link names the student whose parent is meant. */
function findLinkedContact(
    contacts: Contact[],
    { staffId, studentId }: NonNullable<ScreenParams['NewMessage']>,
): Contact | undefined {
    const matches = contacts.filter((contact) =>
        contact.role === 'teacher'
            ? contact.participantId === staffId
            : contact.role === 'parent' && contact.studentId === studentId,
    );
    return matches.length === 1 ? matches[0] : undefined;
}

function NewMessageForm({ contacts }: { contacts: Contact[] }): ReactNode {
    const { t } = useI18n();
    const params = useScreenParams<'NewMessage'>();
    const linkedContact = findLinkedContact(contacts, params);
    const form = useSchemaForm(formSchema, {
        recipient: linkedContact && getContactKey(linkedContact),
        subject: params.subject ?? '',
        body: '',
    });
    const { control } = form;
    const options = [
        ...(params.studentId ? [] : listClassOptions(t, contacts)),
        ...listContactOptions(t, contacts),
    ];
    const recipientKey = useWatch({ control, name: 'recipient' });
    const selected = options.find(({ value }) => value === recipientKey);
    const target = selected?.target;

    function buildAddress({ subject }: z.infer<typeof formSchema>): NewAddress {
        if (!selected) throw new Refusal('required', { field: 'recipient' });
        return { title: selected.label, subject, target: selected.target };
    }

    return (
        <ComposePage
            title={t('messages.newMessage')}
            sendLabel={t('common.send')}
            form={form}
            buildAddress={buildAddress}
        >
            <Card>
                <SelectField
                    control={control}
                    name="recipient"
                    label={t('messages.to')}
                    options={options}
                />
                {target?.kind === 'conversation' ? (
                    <NotJoinedBanner recipient={target.recipient} />
                ) : null}
                {target?.kind === 'class' ? (
                    <Banner
                        tone="info"
                        icon="lock-outline"
                        message={t('messages.classMessageHint')}
                    />
                ) : null}
                <TextField control={control} name="subject" label={t('messages.subject')} />
                <TextField multiline control={control} name="body" label={t('messages.message')} />
            </Card>
        </ComposePage>
    );
}

export default function NewMessageScreen(): ReactNode {
    const { t } = useI18n();
    const { studentId } = useScreenParams<'NewMessage'>();
    const isTeacher = useMembership().role === 'teacher';
    const query = useContacts();
    const contacts = query.data?.filter((contact) => !studentId || contact.studentId === studentId);

    if (contacts?.length) return <NewMessageForm contacts={contacts} />;
    return (
        <Page title={t('messages.newMessage')}>
            <QueryView query={query}>
                {() => (
                    <EmptyState
                        icon="account-question-outline"
                        title={t('messages.noContacts')}
                        message={t(
                            isTeacher ? 'messages.noContactsTeacher' : 'messages.noContactsFamily',
                        )}
                    />
                )}
            </QueryView>
        </Page>
    );
}
