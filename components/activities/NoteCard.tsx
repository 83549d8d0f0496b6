import { getSchoolClock, type ActivityNote, type ActivityNoteKind } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import type { IconName, Tone } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconWell from '../ui/IconWell';

const KIND_STYLES: Record<ActivityNoteKind, { icon: IconName; tone: Tone }> = {
    notice: { icon: 'bullhorn-outline', tone: 'gold' },
    event: { icon: 'calendar-star', tone: 'info' },
    result: { icon: 'trophy-outline', tone: 'success' },
};

type Props = { note: ActivityNote; timeZone: string; action?: ReactNode };

export default function NoteCard({ note, timeZone, action }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const { date } = getSchoolClock(timeZone, note.createdAt);
    return (
        <Card>
            <Row gap="sm">
                <IconWell {...KIND_STYLES[note.kind]} />
                <Column grow>
                    <AppText variant="strong">{note.title}</AppText>
                    <AppText variant="caption" color="muted">
                        {joinDetails(
                            t(`activities.notes.kinds.${note.kind}`),
                            formatDate(date, 'long'),
                        )}
                    </AppText>
                </Column>
                {action}
            </Row>
            {note.body ? <AppText selectable>{note.body}</AppText> : null}
        </Card>
    );
}
