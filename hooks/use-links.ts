import { isLinkForRole, type Link } from '@zvono/contract';
import { linksApi } from '@/src/services/linksApi';
import { mapQuery, type QueryState } from '@/src/utils/queryState';
import { defineQuery, useApiQuery } from './use-api-query';
import { useMembership } from './use-session';

const linksQuery = defineQuery('links', linksApi.list);

/** Every link of the school that the login can read, in the school's order. */
export function useSchoolLinks(): QueryState<Link[]> {
    return useApiQuery(linksQuery, { schoolId: useMembership().schoolId });
}

/** The links meant for the active role. */
export function useLinks(): QueryState<Link[]> {
    const { role } = useMembership();
    return mapQuery(useSchoolLinks(), (links) => links.filter((link) => isLinkForRole(link, role)));
}
