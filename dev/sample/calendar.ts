import type { SampleContext } from './types';

export async function seedCalendar(_context: SampleContext): Promise<void> {}
