import type { SchoolClass } from '@zvono/contract';
import { Fragment, type ReactNode } from 'react';
import { listNameOptions } from '@/components/forms/options';
import SelectChip from '@/components/forms/SelectChip';
import QueryView from '@/components/layout/QueryView';
import { useManagedClasses } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';
import Page from '../shell/page';
import NoClassesState from './no-classes-state';

export type ManagedClassProps = {
    classId: string;
    /** Undefined until the classes are loaded, which the screen's own queries do not wait for. */
    schoolClass: SchoolClass | undefined;
    /** A chip for the page's toolbar; null when there is only one class. */
    classPicker: ReactNode;
};

type Props = {
    title: string;
    /** Shown while there is no class. */
    toolbar?: ReactNode;
    children: (props: ManagedClassProps) => ReactNode;
};

/** Resolves the `classId` parameter of a class teacher's or an admin's screen. `children` renders the Page. */
export default function ManagedClassPage({ title, toolbar, children }: Props): ReactNode {
    const { t } = useI18n();
    const params = useScreenParams<'ClassAbsences'>();
    const setParams = useSetScreenParams<'ClassAbsences'>();
    const query = useManagedClasses();
    const classes = query.data ?? [];
    const schoolClass = classes.find(({ id }) => id === params.classId) ?? classes.at(0);
    const classId = query.data ? schoolClass?.id : params.classId;

    if (!classId) {
        return (
            <Page wide title={title} toolbar={toolbar}>
                <QueryView query={query}>{() => <NoClassesState />}</QueryView>
            </Page>
        );
    }
    const options = listNameOptions(classes);
    const classPicker =
        classes.length > 1 ? (
            <SelectChip
                label={t('common.class')}
                options={options}
                value={classId}
                onChange={(id) => setParams({ classId: id })}
            />
        ) : null;
    return <Fragment key={classId}>{children({ classId, schoolClass, classPicker })}</Fragment>;
}
