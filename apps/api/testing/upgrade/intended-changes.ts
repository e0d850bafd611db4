/** Where today's answers may differ from the old release's, each with its reason. They match lines of `differences`. */
export const INTENDED_CHANGES: RegExp[] = [
  // A notification is stored as a key with facts, and may be reworded. Its figures are checked apart.
  /\/notifications\S*\.(title|body) was/,
  // Cash is now a payment, which a counter sale's file lists with its refund.
  /\/support\/orders\/(counter|soldInBulk)\w+\.(paymentId was null|payments\[\w+\] was undefined|refundedMRU was "0")/,
  // The active rental is past its end, and its vehicle now stays unavailable until it is back.
  /\/(fleet|vehicles)\/\S+\.(blocks|unavailable)\[\S+\] was undefined, is .*"start":"2026-12-14T09:00/,
];
