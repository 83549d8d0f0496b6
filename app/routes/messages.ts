import { FAMILY, type Audience, type ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Messages: undefined;
        Thread: { conversationId: string };
        NewMessage: { studentId?: string; staffId?: string; subject?: string } | undefined;
        NewExcuse: { date?: string; lessonNos?: string } | undefined;
    }
}

const PARTICIPANTS: Audience[] = [...FAMILY, 'teacher'];

export const messagesScreens = {
    Messages: {
        path: 'messages',
        audiences: PARTICIPANTS,
        load: async () => (await import('../bundles/common')).Messages,
    },
    Thread: {
        path: 'thread/:conversationId',
        audiences: PARTICIPANTS,
        load: async () => (await import('../bundles/common')).Thread,
        hidesTabBar: true,
    },
    NewMessage: {
        path: 'new-message',
        audiences: PARTICIPANTS,
        load: async () => (await import('../bundles/common')).NewMessage,
        hidesTabBar: true,
    },
    NewExcuse: {
        path: 'new-excuse',
        audiences: ['parent'],
        load: async () => (await import('../bundles/common')).NewExcuse,
        hidesTabBar: true,
    },
} satisfies ScreenTable;
