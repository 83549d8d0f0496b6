import { getSchoolClock, type Excuse } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import ExcusePill from '@/components/messages/ExcusePill';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { radii, spacing, useColors } from '@/src/theme';
import AttachmentList from './attachment-list';

type Props = { excuse: Excuse };

export default function ExcuseNote({ excuse }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const colors = useColors();
    const { role, timeZone } = useMembership();
    const { note } = excuse;
    const sentDate = getSchoolClock(timeZone, excuse.sentAt).date;
    return (
        <Column
            gap="xs"
            style={[styles.note, { backgroundColor: colors.page, borderColor: colors.border }]}
        >
            <ExcusePill period={excuse} />
            {note?.body ? <AppText selectable>{note.body}</AppText> : null}
            {note ? (
                <AttachmentList attachments={note.attachments} />
            ) : (
                <AppText variant="caption" color="muted">
                    {t('messages.excuse.private')}
                </AppText>
            )}
            <Row spread wrap gap="xxs">
                <AppText variant="caption" color="muted">
                    {t('messages.excuse.sentOn', { date: formatDate(sentDate) })}
                </AppText>
                {note && role !== 'admin' ? (
                    <Button
                        variant="text"
                        label={t('messages.excuse.openThread')}
                        onPress={() =>
                            openScreen('Thread', { conversationId: note.conversationId })
                        }
                        style={styles.link}
                    />
                ) : null}
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    note: { padding: spacing.sm, borderRadius: radii.control, borderWidth: 1 },
    link: { marginVertical: -spacing.xs, paddingHorizontal: 0 },
});
