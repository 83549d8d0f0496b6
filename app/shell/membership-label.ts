import { getFirstName, isFamilyMembership, type Membership } from '@zvono/contract';
import { joinDetails } from '@/src/utils/text';

/** "Ana · II-3" for a student, and the school's name for staff. */
export function formatMembershipLabel(membership: Membership): string {
    return isFamilyMembership(membership)
        ? joinDetails(getFirstName(membership.fullName), membership.className)
        : membership.schoolName;
}
