/** Where today's answers may differ from the old release's, each with its reason. They match lines of `differences`. */
export const INTENDED_CHANGES: RegExp[] = [
  // A notification is stored as a key with facts, and may be reworded. Its figures are checked apart.
  /\/notifications\S*\.(title|body) was/,
  // Cash is now a payment, which a counter sale's file lists with its refund.
  /\/support\/orders\/(counter|soldInBulk)\w+\.(paymentId was null|payments\[\w+\] was undefined|refundedMRU was "0")/,
];
