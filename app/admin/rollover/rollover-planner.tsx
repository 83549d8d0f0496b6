import {
    buildRolloverInput,
    listClassCopies,
    planRollover,
    suggestNextYear,
    type NextYear,
    type RolloverChoices,
    type RolloverSource,
    type SchoolClass,
    type SchoolYear,
} from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import NextYearCard from '@/components/rollover/NextYearCard';
import PlannedClassList from '@/components/rollover/PlannedClassList';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Section from '@/components/ui/Section';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { runRollover } from '@/src/services/rolloverApi';
import Page from '../../shell/page';
import UnsavedChangesGuard from '../../shell/unsaved-changes-guard';
import ClassPlanSheet from './class-plan-sheet';
import NextYearForm from './next-year-form';
import PreviewSheet from './preview-sheet';

type Props = {
    source: RolloverSource;
    sourceYear: SchoolYear;
    /** The year to carry the school into, if it has been created already. */
    existingYear?: SchoolYear;
    /** The classes of every year. */
    classes: SchoolClass[];
    onStarted: (yearLabel: string) => void;
};

export default function RolloverPlanner({
    source,
    sourceYear,
    existingYear,
    classes,
    onStarted,
}: Props): ReactNode {
    const { t } = useI18n();
    const [choices, setChoices] = useState<RolloverChoices>({});
    const [draftYear, setDraftYear] = useState<NextYear>(suggestNextYear(sourceYear));
    const [selectedClassId, setSelectedClassId] = useState<string | null>(null);
    const [sheetName, setSheetName] = useState<'year' | 'preview' | null>(null);
    const saveRollover = useSave(runRollover, ['school-years', 'classes', 'subjects', 'students']);

    const year = existingYear ?? draftYear;
    const sourceClasses = classes.filter(({ yearId }) => yearId === sourceYear.id);
    const plan = planRollover(source, sourceClasses, choices);
    const listedClasses = source.isClosed
        ? plan.filter(({ students }) => students.length > 0)
        : plan;
    const selectedClass = plan.find(({ id }) => id === selectedClassId);
    const nextClassNames = [
        ...classes.filter(({ yearId }) => yearId === existingYear?.id),
        ...listClassCopies(source, plan),
    ].map(({ name }) => name);

    async function startYear(): Promise<void> {
        await saveRollover(buildRolloverInput(source, plan, year));
        onStarted(year.label);
    }

    return (
        <Page
            wide
            title={t('rollover.title')}
            footer={
                <Button label={t('rollover.preview')} onPress={() => setSheetName('preview')} />
            }
        >
            <NextYearCard
                sourceLabel={sourceYear.label}
                year={year}
                onEdit={existingYear ? undefined : () => setSheetName('year')}
            />
            <Section title={t(source.isClosed ? 'rollover.undecidedStudents' : 'rollover.classes')}>
                <AppText variant="caption" color="muted">
                    {t(source.isClosed ? 'rollover.laterRunHint' : 'rollover.classesHint')}
                </AppText>
                <PlannedClassList
                    classes={listedClasses}
                    showsDecisions={!source.isClosed}
                    onSelect={({ id }) => setSelectedClassId(id)}
                />
            </Section>
            {selectedClass ? (
                <ClassPlanSheet
                    plannedClass={selectedClass}
                    isFirstRun={!source.isClosed}
                    nextClassNames={nextClassNames}
                    onDecide={(id, decision) => setChoices({ ...choices, [id]: decision })}
                    onClose={() => setSelectedClassId(null)}
                />
            ) : null}
            {sheetName === 'year' ? (
                <NextYearForm
                    year={draftYear}
                    onSubmit={setDraftYear}
                    onClose={() => setSheetName(null)}
                />
            ) : null}
            {sheetName === 'preview' ? (
                <PreviewSheet
                    source={source}
                    sourceYear={sourceYear}
                    year={year}
                    plan={plan}
                    onConfirm={startYear}
                    onClose={() => setSheetName(null)}
                />
            ) : null}
            <UnsavedChangesGuard hasChanges={Object.keys(choices).length > 0} />
        </Page>
    );
}
