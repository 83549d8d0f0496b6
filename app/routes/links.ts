import { ALL_ROLES, type ScreenTable } from '@/src/navigation/types';
import ManageLinksTile from '../admin/links/manage-links-tile';
import LinksTile from '../common/links/links-tile';

declare global {
    interface ScreenParams {
        Links: undefined;
        ManageLinks: undefined;
    }
}

export const linksScreens = {
    Links: {
        path: 'links',
        audiences: ALL_ROLES,
        load: async () => (await import('../bundles/common')).Links,
        tile: LinksTile,
    },
    ManageLinks: {
        path: 'manage-links',
        audiences: ['admin'],
        load: async () => (await import('../bundles/staff')).ManageLinks,
        tile: ManageLinksTile,
    },
} satisfies ScreenTable;
