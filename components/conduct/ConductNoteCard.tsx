import { CONDUCT_KIND_LABELS, localizeText, type ConductNote } from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import IconWell from '@/components/ui/IconWell';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';

const KIND_STYLES = {
    commendation: { icon: 'trophy-outline', tone: 'success' },
    measure: { icon: 'alert-outline', tone: 'danger' },
} as const;

type Props = { note: ConductNote; studentName?: string; onPress?: () => void };

export default function ConductNoteCard({ note, studentName, onPress }: Props): ReactNode {
    const { language, formatDate } = useI18n();
    const { icon, tone } = KIND_STYLES[note.kind];
    return (
        <Card onPress={onPress}>
            <Row gap="sm">
                <IconWell icon={icon} tone={tone} />
                <Column grow>
                    <AppText variant="captionStrong" tone={tone}>
                        {localizeText(CONDUCT_KIND_LABELS[note.kind], language)}
                    </AppText>
                    <AppText variant="strong">{joinDetails(studentName, note.value)}</AppText>
                </Column>
                {onPress ? <Icon name="pencil-outline" color="accent" /> : null}
            </Row>
            <Column gap="xxs">
                <AppText>{note.reason}</AppText>
                <AppText variant="caption" color="muted">
                    {joinDetails(formatDate(note.date, 'long'), note.issuerName)}
                </AppText>
            </Column>
        </Card>
    );
}
