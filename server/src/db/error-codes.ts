/** The SQLSTATE codes that the server handles. */
export const errorCodes = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  deadlockDetected: '40P01',
  undefinedTable: '42P01',
};
