import type { AlertCategory } from '@zvono/contract';
import type { IconName, Tone } from '@/src/theme';

export const ALERT_STYLES: Record<AlertCategory, { icon: IconName; tone: Tone }> = {
    grades: { icon: 'chart-line', tone: 'success' },
    absences: { icon: 'account-clock-outline', tone: 'warning' },
    messages: { icon: 'message-text-outline', tone: 'info' },
    tests: { icon: 'file-document-edit-outline', tone: 'caution' },
    news: { icon: 'bullhorn-outline', tone: 'neutral' },
};
