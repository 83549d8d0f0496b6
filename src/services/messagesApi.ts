import type {
    Attachment,
    ClassMessageInput,
    Contact,
    Conversation,
    ConversationFilter,
    ConversationInput,
    ConversationPage,
    Excuse,
    ExcuseFilter,
    ExcuseInput,
    List,
    MailboxFilter,
    Message,
    MessageFilter,
    MessageInput,
} from '@zvono/contract';
import { getAppServices } from './appServices';
import { getToken } from './credentials';
import { downloadFile, uploadFile, type LocalFile } from './fileTransfer';
import { sendRequest, type RequestOptions } from './http';
import { fetchList } from './resourceClient';
import { sendFrame, sendFrameRequest } from './socket';

export function fetchContacts(filter: MailboxFilter, options: RequestOptions): Promise<Contact[]> {
    return fetchList('/contacts', filter, options);
}

export function fetchConversations(
    params: ConversationFilter,
    options: RequestOptions,
): Promise<ConversationPage> {
    return sendRequest({ ...options, url: '/conversations', params });
}

export function fetchConversation(id: string, options: RequestOptions): Promise<Conversation> {
    return sendRequest({ ...options, url: `/conversations/${encodeURIComponent(id)}` });
}

export function createConversation(
    data: ConversationInput,
    options: RequestOptions,
): Promise<Conversation> {
    return sendRequest({ ...options, method: 'POST', url: '/conversations', data });
}

export function fetchMessages(
    params: MessageFilter,
    options: RequestOptions,
): Promise<List<Message>> {
    return sendRequest({ ...options, url: '/messages', params });
}

export async function sendMessage(input: MessageInput & { clientId: string }): Promise<Message> {
    const reply = await sendFrameRequest({ type: 'message.send', ...input });
    return reply.message as Message;
}

export function sendReadReceipt(conversationId: string, sequenceNo: number): void {
    sendFrame({ type: 'message.read', conversationId, sequenceNo });
}

export function sendClassMessage(
    data: ClassMessageInput,
    options: RequestOptions,
): Promise<unknown> {
    return sendRequest({ ...options, method: 'POST', url: '/class-messages', data });
}

export function fetchExcuses(filter: ExcuseFilter, options: RequestOptions): Promise<Excuse[]> {
    return fetchList('/excuses', filter, options);
}

export function sendExcuse(data: ExcuseInput, options: RequestOptions): Promise<Message> {
    return sendRequest({ ...options, method: 'POST', url: '/excuses', data });
}

export function uploadAttachment(file: LocalFile, options: RequestOptions): Promise<Attachment> {
    return uploadFile({ ...options, url: '/files' }, file);
}

export function downloadAttachment({ fileId, name }: Attachment): Promise<void> {
    return downloadFile({ url: `/files/${fileId}` }, name);
}

export function buildImageSource(fileId: string): { uri: string; headers: Record<string, string> } {
    return {
        uri: `${getAppServices().apiUrl}/files/${fileId}`,
        headers: { Authorization: `Bearer ${getToken()}` },
    };
}
