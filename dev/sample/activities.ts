import type { SampleContext } from './types';

export async function seedActivities(_context: SampleContext): Promise<void> {}
