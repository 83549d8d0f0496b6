import type { SchoolYear } from '@zvono/contract';
import type { Option } from '@/components/ui/option';
import { useClasses, useStaff, useYears } from '@/hooks/use-school';
import { joinDetails } from '@/src/utils/text';

/** The active teachers after a null option. `assignedId` is offered whatever its role. */
export function useTeacherOptions(
    noneLabel: string,
    assignedId?: string | null,
): Option<string | null>[] {
    const teachers = (useStaff().data ?? []).filter(
        ({ id, role, retired }) => id === assignedId || (role === 'teacher' && !retired),
    );
    return [
        { value: null, label: noneLabel },
        ...teachers.map(({ id, fullName }) => ({ value: id, label: fullName })),
    ];
}

/** The classes of the years that `includesYear` accepts, open years first. */
export function useClassOptions(includesYear: (year: SchoolYear) => boolean): Option<string>[] {
    const classes = useClasses().data ?? [];
    const years = (useYears().data ?? []).filter(includesYear);
    const orderedYears = [
        ...years.filter(({ isOpen }) => isOpen).reverse(),
        ...years.filter(({ isOpen }) => !isOpen),
    ];
    return orderedYears.flatMap((year) =>
        classes
            .filter(({ yearId }) => yearId === year.id)
            .map(({ id, name }) => ({
                value: id,
                label: joinDetails(name, years.length > 1 && year.label),
            })),
    );
}
