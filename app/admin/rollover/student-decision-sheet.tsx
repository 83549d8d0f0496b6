import {
    compareNames,
    YEAR_OUTCOMES,
    type PlannedStudent,
    type YearDecision,
    type YearOutcome,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import SelectChip from '@/components/forms/SelectChip';
import Row from '@/components/layout/Row';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import CheckRow from '@/components/ui/CheckRow';
import { useI18n } from '@/src/i18n/context';

type Props = {
    student: PlannedStudent;
    defaultClassNames: { promoted: string; repeated: string };
    nextClassNames: string[];
    onDecide: (decision: YearDecision) => void;
    onClose: () => void;
};

export default function StudentDecisionSheet({
    student,
    defaultClassNames,
    nextClassNames,
    onDecide,
    onClose,
}: Props): ReactNode {
    const { t } = useI18n();
    const { decision } = student;
    const classNames = new Set([...Object.values(defaultClassNames), ...nextClassNames]);
    const classOptions = [...classNames]
        .sort(compareNames)
        .map((name) => ({ value: name, label: name }));

    function selectOutcome(outcome: YearOutcome): void {
        if (outcome === 'promoted' || outcome === 'repeated') {
            onDecide({ outcome, className: defaultClassNames[outcome] });
        } else {
            onDecide({ outcome });
        }
    }

    return (
        <Sheet
            title={student.fullName}
            footer={<Button label={t('common.done')} onPress={onClose} />}
            onClose={onClose}
        >
            <View role="radiogroup">
                {YEAR_OUTCOMES.map((outcome) => (
                    <CheckRow
                        key={outcome}
                        role="radio"
                        title={t(`rollover.outcomes.${outcome}`)}
                        subtitle={outcome === 'undecided' ? t('rollover.undecidedHint') : null}
                        checked={outcome === decision.outcome}
                        onPress={() => selectOutcome(outcome)}
                    />
                ))}
            </View>
            {'className' in decision ? (
                <Row spread>
                    <AppText color="muted">{t('rollover.nextClass')}</AppText>
                    <SelectChip
                        label={t('rollover.nextClass')}
                        options={classOptions}
                        value={decision.className}
                        onChange={(className) => onDecide({ ...decision, className })}
                    />
                </Row>
            ) : null}
        </Sheet>
    );
}
