import type { ScreenTable } from '@/src/navigation/types';

declare global {
    interface ScreenParams {
        Messages: undefined;
        Thread: { conversationId: string };
        NewMessage: { studentId?: string; staffId?: string; subject?: string } | undefined;
        NewExcuse: { date?: string; lessonNos?: string } | undefined;
    }
}

export const messagesScreens = {} satisfies ScreenTable;
