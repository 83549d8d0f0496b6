import {
    buildSetupChecklist,
    type ImportKind,
    type SchoolSetupData,
    type SetupStep,
    type SetupStepName,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import ProgressMeter from '@/components/ui/ProgressMeter';
import RoundButton from '@/components/ui/RoundButton';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import YearForm from '../years/year-form';

type StepTarget = { open: (classId?: string) => void; importKind?: ImportKind };

const STEP_TARGETS: Record<SetupStepName, StepTarget> = {
    year: { open: () => openScreen('Years') },
    staff: { open: () => openScreen('People', { tab: 'staff' }), importKind: 'staff' },
    classes: { open: () => openScreen('Classes') },
    subjects: { open: () => openScreen('Classes'), importKind: 'subjects' },
    students: { open: () => openScreen('People', { tab: 'students' }), importKind: 'students' },
    timetable: {
        open: (classId) => openScreen('TimetableEditor', { classId }),
        importKind: 'timetable',
    },
    invites: { open: (classId) => openScreen('ClassInvites', { classId }) },
};

type Props = { school: SchoolSetupData };
type StepRowProps = Props & { step: SetupStep; stepNumber: number };

function StepRow({
    school,
    step: { name, count, isDone, nextClassId },
    stepNumber,
}: StepRowProps): ReactNode {
    const { t } = useI18n();
    const { open, importKind } = STEP_TARGETS[name];
    const title = t(`setup.checklist.steps.${name}`);

    function getSubtitle(): string | undefined {
        if (count === 0) return t(`setup.checklist.hints.${name}`);
        if (name === 'year') return school.year?.label;
        if (name === 'staff') return t('setup.staff.teacherCount', { count });
        if (name === 'classes') return t('setup.classes.count', { count });
        return t('setup.checklist.readyClasses', { value: count, total: school.classes.length });
    }

    return (
        <ListRow
            title={title}
            subtitle={getSubtitle()}
            leading={
                isDone ? <IconWell icon="check" tone="success" /> : <IconWell text={stepNumber} />
            }
            trailing={isDone ? <Pill tone="success" label={t('common.done')} /> : null}
            action={
                importKind && !isDone ? (
                    <RoundButton
                        variant="well"
                        icon="tray-arrow-up"
                        label={`${t('setup.import')}: ${title}`}
                        onPress={() => openScreen('Import', { kind: importKind })}
                    />
                ) : null
            }
            onPress={() => open(nextClassId)}
        />
    );
}

export default function SetupChecklist({ school }: Props): ReactNode {
    const { t } = useI18n();
    const [isExpanded, setIsExpanded] = useState(false);
    const [isYearFormOpen, setIsYearFormOpen] = useState(false);
    const steps = buildSetupChecklist(school);
    const doneCount = steps.filter(({ isDone }) => isDone).length;
    const nextStep = steps.find(({ isDone }) => !isDone);
    const progressLabel = t('setup.checklist.progress', { value: doneCount, total: steps.length });
    const toggle = {
        label: t(isExpanded ? 'setup.checklist.hide' : 'setup.checklist.show'),
        onPress: () => setIsExpanded(!isExpanded),
    };

    function startStep({ name, nextClassId }: SetupStep): void {
        if (school.year) STEP_TARGETS[name].open(nextClassId);
        else setIsYearFormOpen(true);
    }

    return (
        <Section title={t('setup.checklist.title')} action={nextStep ? undefined : toggle}>
            <Card highlighted={nextStep !== undefined}>
                <Row spread wrap>
                    <AppText variant="strong">{progressLabel}</AppText>
                    {nextStep ? null : (
                        <Pill tone="success" icon="check" label={t('setup.checklist.complete')} />
                    )}
                </Row>
                <ProgressMeter
                    label={progressLabel}
                    value={doneCount}
                    max={steps.length}
                    tone={nextStep ? undefined : 'success'}
                />
                {nextStep ? (
                    <Button
                        compact
                        label={t('setup.checklist.next', {
                            step: t(`setup.checklist.steps.${nextStep.name}`),
                        })}
                        onPress={() => startStep(nextStep)}
                    />
                ) : null}
            </Card>
            {nextStep || isExpanded ? (
                <ListCard>
                    {steps.map((step, index) => (
                        <StepRow
                            key={step.name}
                            school={school}
                            step={step}
                            stepNumber={index + 1}
                        />
                    ))}
                </ListCard>
            ) : null}
            {isYearFormOpen ? <YearForm onClose={() => setIsYearFormOpen(false)} /> : null}
        </Section>
    );
}
