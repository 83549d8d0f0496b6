import * as z from 'zod';
import type { Role } from '../accounts';
import { areDistinct, createTextSchema, idSchema, nameSchema } from '../core';
import { linkUrlSchema } from './url';

const MAX_LINKS_PER_SCHOOL = 200;

export const LINK_CATEGORIES = [
    'school',
    'learning',
    'library',
    'enrolment',
    'support',
    'other',
] as const;
export type LinkCategory = (typeof LINK_CATEGORIES)[number];

export const LINK_AUDIENCES = ['everyone', 'parents', 'students', 'staff'] as const;
export type LinkAudience = (typeof LINK_AUDIENCES)[number];

export type Link = {
    id: string;
    schoolId: string;
    title: string;
    url: string;
    description: string;
    category: LinkCategory;
    audience: LinkAudience;
    pinned: boolean;
    /** Whether the caller has marked it. */
    favourite: boolean;
};

export type LinkGroup = { name: 'pinned' | LinkCategory; links: Link[] };

export const linkPatchSchema = z
    .object({
        title: nameSchema,
        url: linkUrlSchema,
        description: createTextSchema(300),
        category: z.enum(LINK_CATEGORIES),
        audience: z.enum(LINK_AUDIENCES),
        pinned: z.boolean(),
    })
    .partial();

export const linkSchema = linkPatchSchema.extend({
    title: nameSchema,
    url: linkUrlSchema,
    schoolId: idSchema.optional(),
});
export type LinkInput = z.infer<typeof linkSchema>;

export const linkOrderSchema = z.object({
    ids: z
        .array(idSchema)
        .min(1, 'required')
        .max(MAX_LINKS_PER_SCHOOL)
        .refine(areDistinct, 'invalid_value'),
});

const AUDIENCE_BY_ROLE: Record<Role, LinkAudience> = {
    parent: 'parents',
    student: 'students',
    teacher: 'staff',
    admin: 'staff',
};

export function isLinkForRole({ audience }: Link, role: Role): boolean {
    return audience === 'everyone' || audience === AUDIENCE_BY_ROLE[role];
}

/** The pinned links, then each non-empty category. Links keep their order within a group. */
export function groupLinks(links: readonly Link[]): LinkGroup[] {
    return (['pinned', ...LINK_CATEGORIES] as const)
        .map((name) => ({
            name,
            links: links.filter((link) => (link.pinned ? 'pinned' : link.category) === name),
        }))
        .filter((group) => group.links.length > 0);
}
