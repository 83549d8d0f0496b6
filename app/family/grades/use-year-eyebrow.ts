import { getFirstName, type SchoolYear } from '@zvono/contract';
import { useActiveStudent } from '@/hooks/use-session';
import { joinDetails } from '@/src/utils/text';

/** "Ana · 2025/26" for an earlier year, where the default label would name the wrong class. */
export function useYearEyebrow(year: SchoolYear | undefined): string | undefined {
    const { fullName, yearId } = useActiveStudent();
    return year && year.id !== yearId ? joinDetails(getFirstName(fullName), year.label) : undefined;
}
