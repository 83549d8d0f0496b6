import type { ClassSummary } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import OptionSheet from '@/components/forms/OptionSheet';
import ExpandableSection from '@/components/ui/ExpandableSection';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { classesApi } from '@/src/services/schoolApi';
import { joinDetails } from '@/src/utils/text';
import { showError } from '@/src/utils/toast';
import { useTeacherOptions } from '../classes/use-options';

type Props = { classes: ClassSummary[] };

/** Nobody can decide the absences of these classes, or receive their excuses. */
export default function MissingClassTeachers({ classes }: Props): ReactNode {
    const { t } = useI18n();
    const teacherOptions = useTeacherOptions(t('setup.noClassTeacher'));
    const updateClass = useSave(classesApi.update, ['classes']);
    const [selectedClass, setSelectedClass] = useState<ClassSummary>();
    const options = teacherOptions
        .filter(({ value }) => value !== null)
        .map((option) => ({
            ...option,
            description: classes.find(({ classTeacherId }) => classTeacherId === option.value)
                ?.name,
        }));
    return (
        <>
            <ExpandableSection
                title={t('setup.overview.missingClassTeachers')}
                items={classes.filter(({ classTeacherId }) => !classTeacherId)}
                renderRow={(summary) => (
                    <ListRow
                        key={summary.id}
                        leading={<IconWell icon="human-male-board" tone="warning" />}
                        title={summary.name}
                        subtitle={t('setup.overview.chooseClassTeacher')}
                        onPress={() => setSelectedClass(summary)}
                    />
                )}
            />
            {selectedClass ? (
                <OptionSheet
                    title={joinDetails(t('common.classTeacher'), selectedClass.name)}
                    options={options}
                    onSelect={(classTeacherId) =>
                        updateClass({ id: selectedClass.id, classTeacherId }).catch(showError)
                    }
                    onClose={() => setSelectedClass(undefined)}
                />
            ) : null}
        </>
    );
}
