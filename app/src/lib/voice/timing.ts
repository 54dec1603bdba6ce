/** How long a deleted note can be brought back. */
export const UNDO_MS = 6000;
/** How long before the limit the person is warned. */
export const WARNING_MS = 30_000;
