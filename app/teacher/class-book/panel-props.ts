import type { Subject } from '@zvono/contract';

/** What each tab of the Class book receives. A panel renders its own ScreenBody. */
export type ClassBookPanelProps = {
    subject: Subject;
    /** Reports unsaved input, so that the Class book asks before the tab or the screen is left. */
    onDirtyChange: (isDirty: boolean) => void;
};
