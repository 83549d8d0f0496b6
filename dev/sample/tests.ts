import type { SampleContext } from './types';

export async function seedTests(_context: SampleContext): Promise<void> {}
