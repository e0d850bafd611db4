/** A passing trouble, answered with 503. Its message is for the operator's log, and holds nothing personal. */
export class Unavailable extends Error {}
