import type { ResourceClient } from '@/src/services/resourceClient';
import { useSave, type SaveFunction } from './use-save';

type RowActions<Row, Input> = {
    saveRow: SaveFunction<Input, Row>;
    /** Undefined for a row that does not exist yet. */
    deleteRow?: () => Promise<void>;
};

/** The writes of a form that edits the row `id` or, without one, creates a row. */
export function useRowActions<Row, Input extends Patch, Patch>(
    api: ResourceClient<Row, Input, never, Patch>,
    id: string | null | undefined,
): RowActions<Row, Input> {
    const create = useSave(api.create, [api.resource]);
    const update = useSave(api.update, [api.resource]);
    const remove = useSave(api.remove, [api.resource]);
    if (!id) return { saveRow: create };
    return { saveRow: (input) => update({ ...input, id }), deleteRow: () => remove(id) };
}
