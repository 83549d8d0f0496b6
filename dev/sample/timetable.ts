import type { SampleContext } from './types';

export async function seedTimetable(_context: SampleContext): Promise<void> {}
