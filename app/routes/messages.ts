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
        load: () => import('../inbox/messages/messages'),
    },
    Thread: {
        path: 'thread/:conversationId',
        audiences: PARTICIPANTS,
        load: () => import('../inbox/messages/thread'),
        hidesTabBar: true,
    },
    NewMessage: {
        path: 'new-message',
        audiences: PARTICIPANTS,
        load: () => import('../inbox/messages/new-message'),
        hidesTabBar: true,
    },
    NewExcuse: {
        path: 'new-excuse',
        audiences: ['parent'],
        load: () => import('../inbox/messages/new-excuse'),
        hidesTabBar: true,
    },
} satisfies ScreenTable;
