import type { SampleContext } from './types';

export async function seedMessages(_context: SampleContext): Promise<void> {}
