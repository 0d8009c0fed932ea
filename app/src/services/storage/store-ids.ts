export const STORE_IDS = ['school-safety', 'photos'] as const;

export type StoreId = (typeof STORE_IDS)[number];
