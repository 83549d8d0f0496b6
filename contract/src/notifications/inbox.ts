import * as z from 'zod';
import { ALERT_CATEGORIES, type AlertCategory } from '../accounts';
import {
    idSchema,
    timestampSchema,
    type AlertText,
    type TextParams,
    type Timestamp,
} from '../core';

export const NOTIFICATION_PAGE_SIZE = 30;
const MAX_PUSH_TOKEN_LENGTH = 1024;

export type NotificationItem = AlertText & {
    id: string;
    profileId: string;
    /** The membership to select before opening the target. */
    membershipId: string;
    studentId: string | null;
    category: AlertCategory;
    kind: string;
    params: TextParams;
    targetType: string;
    targetId: string;
    createdAt: Timestamp;
    read: boolean;
};

export type UnreadAlertCount = { membershipId: string; unreadCount: number };
export type PushStatus = { hasGateway: boolean };

export function formatNotificationCursor({ createdAt, id }: NotificationItem): string {
    return `${createdAt}_${id}`;
}

const cursorSchema = z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([timestampSchema, idSchema]));

export const notificationFilterSchema = z
    .object({
        category: z.enum(ALERT_CATEGORIES),
        studentId: idSchema,
        unread: z.stringbool(),
        cursor: cursorSchema,
    })
    .partial();
export type NotificationFilter = { category?: AlertCategory; unread?: boolean };

export const notificationPatchSchema = z.object({ read: z.boolean() });

export const pushTokenSchema = z.object({
    platform: z.enum(['ios', 'android']),
    token: z
        .string()
        .max(MAX_PUSH_TOKEN_LENGTH)
        .regex(/^[!-~]+$/),
});
export type PushTokenInput = z.infer<typeof pushTokenSchema>;
