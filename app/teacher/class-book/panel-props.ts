import type { Subject } from '@zvono/contract';
import type { PageProps } from '../../shell/page';

/** What each tab of the Class book receives. A panel renders `<Page {...frame} footer={…}>`. */
export type ClassBookPanelProps = {
    subject: Subject;
    frame: Pick<PageProps, 'title' | 'eyebrow' | 'toolbar' | 'wide'>;
    /** Reports unsaved input, so that the Class book asks before the tab or the screen is left. */
    onDirtyChange: (isDirty: boolean) => void;
};
