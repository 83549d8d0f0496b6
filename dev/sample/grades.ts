import type { SampleContext } from './types';

export async function seedGrades(_context: SampleContext): Promise<void> {}
