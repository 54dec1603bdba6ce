/** What the framed page tells the snippet in the company's site. It holds nothing of the conversation. */
export type Signal = { unread: number } | { close: true };
