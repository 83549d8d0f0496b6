import { dateSchema, type IsoDate } from '@zvono/contract';
import { useToday } from '@/hooks/use-clock';
import { useScreenParams, useSetScreenParams } from '@/src/navigation/navigate';

type DateParam = { date: IsoDate; setDate: (date: IsoDate) => void; resetDate: () => void };

/** The screen's `date` parameter. Without a valid one it is today, also after midnight passes. */
export function useDateParam(): DateParam {
    const today = useToday();
    const params = useScreenParams<'Timetable'>();
    const setParams = useSetScreenParams<'Timetable'>();
    return {
        date: dateSchema.safeParse(params.date).data ?? today,
        setDate: (date) => setParams({ date }),
        resetDate() {
            if (params.date !== undefined) setParams({ date: undefined });
        },
    };
}
