/** Removes a listener, or cancels a scheduled call. Safe to call twice. */
export type Unsubscribe = () => void;
