import { createSerialQueue } from './serialQueue';

/** A phone has one audio session, so whatever changes it waits its turn. */
export const sessionQueue = createSerialQueue();
