/** Wednesday 13 January 2027, 10:40 in London. */
export const TEST_TIME = Date.parse('2027-01-13T10:40:00Z');
export const TEST_DATE = '2027-01-13';
