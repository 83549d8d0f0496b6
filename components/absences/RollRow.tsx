import { formatSurnameFirst, type RollStudent } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import AppText from '../ui/AppText';
import IconWell from '../ui/IconWell';
import ListRow from '../ui/ListRow';
import Pill from '../ui/Pill';
import Touchable from '../ui/Touchable';

type Props = { student: RollStudent; rowNumber: number; isAbsent: boolean; onToggle: () => void };

/** A checkbox that is checked while the student is absent. */
export default function RollRow({ student, rowNumber, isAbsent, onToggle }: Props): ReactNode {
    const { t } = useI18n();
    const pill = isAbsent ? (
        <Pill
            tone="danger"
            icon={student.isLocked ? 'lock-outline' : 'close'}
            label={t('absences.roll.absent')}
        />
    ) : (
        <Pill tone="success" icon="check" label={t('absences.roll.present')} />
    );
    return (
        <Touchable
            role="checkbox"
            aria-checked={isAbsent}
            disabled={student.isLocked}
            onPress={onToggle}
        >
            <ListRow
                title={formatSurnameFirst(student)}
                subtitle={student.isLocked ? t('absences.roll.locked') : null}
                leading={<IconWell small text={rowNumber} tone={isAbsent ? 'danger' : 'gold'} />}
                trailing={pill}
            >
                {student.missedPreviousLesson ? (
                    <AppText variant="captionStrong" tone="caution">
                        {t('absences.roll.missedPrevious')}
                    </AppText>
                ) : null}
            </ListRow>
        </Touchable>
    );
}
