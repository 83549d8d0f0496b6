import type { SampleContext } from './types';

export async function seedReading(_context: SampleContext): Promise<void> {}
