import {
    FINAL_PERIOD_LABELS,
    getSchoolClock,
    GRADE_KIND_LABELS,
    localizeText,
    type GradeChange,
    type GradeSnapshot,
    type StaffNames,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import GradeWell from './GradeWell';

type Props = { changes: GradeChange[]; staffNames: StaffNames; timeZone: string };
type RowProps = { change: GradeChange; authorName: string; timeZone: string };

function getNote(snapshot: GradeSnapshot): string {
    return 'note' in snapshot ? snapshot.note : '';
}

function ChangeRow({ change, authorName, timeZone }: RowProps): ReactNode {
    const { t, language, formatDate } = useI18n();
    const { before, after } = change;
    const changedAt = getSchoolClock(timeZone, change.changedAt);

    function describeSnapshot(snapshot: GradeSnapshot): string {
        return 'kind' in snapshot
            ? joinDetails(
                  localizeText(GRADE_KIND_LABELS[snapshot.kind], language),
                  formatDate(snapshot.date),
              )
            : joinDetails(
                  t('grades.finalGrade'),
                  localizeText(FINAL_PERIOD_LABELS[snapshot.period], language),
              );
    }

    const descriptions = new Set([before, after ?? before].map(describeSnapshot));
    const [noteBefore, noteAfter] = [before, after ?? before].map(getNote);
    const note =
        noteBefore === noteAfter
            ? noteBefore
            : t('grades.history.noteChange', {
                  before: noteBefore || '–',
                  after: noteAfter || '–',
              });
    const values = (
        <Row gap="xxs">
            <GradeWell small value={before.value} />
            {after && after.value !== before.value ? (
                <>
                    <AppText color="muted">→</AppText>
                    <GradeWell small value={after.value} />
                </>
            ) : null}
        </Row>
    );
    return (
        <ListRow
            leading={
                <IconWell tone="neutral" icon={after ? 'pencil-outline' : 'trash-can-outline'} />
            }
            title={t(after ? 'grades.corrected' : 'common.deleted')}
            trailing={values}
        >
            <AppText variant="caption">{[...descriptions].join(' → ')}</AppText>
            {note ? <AppText variant="caption">{note}</AppText> : null}
            <AppText variant="caption" color="muted">
                {joinDetails(authorName, `${formatDate(changedAt.date)} ${changedAt.time}`)}
            </AppText>
        </ListRow>
    );
}

/** Lists `changes` newest first. */
export default function GradeHistory({ changes, staffNames, timeZone }: Props): ReactNode {
    return (
        <ListCard>
            {[...changes].reverse().map((change) => (
                <ChangeRow
                    key={change.id}
                    change={change}
                    authorName={staffNames[change.changedBy]}
                    timeZone={timeZone}
                />
            ))}
        </ListCard>
    );
}
