export type Option<Value> = { value: Value; label: string; description?: string };
