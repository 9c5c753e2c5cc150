/** Each `at` is a change of UTC offset by `shiftMin`, or else a local midnight. */
export const ZONE_CASES = [
  { zone: "UTC", at: "2027-01-09T00:00Z", shiftMin: 0 },
  { zone: "Asia/Kolkata", at: "2027-01-08T18:30Z", shiftMin: 0 },
  { zone: "America/New_York", at: "2024-03-10T07:00Z", shiftMin: 60 },
  { zone: "America/New_York", at: "2024-11-03T06:00Z", shiftMin: -60 },
  { zone: "Australia/Lord_Howe", at: "2024-10-05T15:30Z", shiftMin: 30 },
  // Midnight is skipped, postponed and repeated, in this order.
  { zone: "America/Santiago", at: "2024-09-08T04:00Z", shiftMin: 60 },
  { zone: "America/Santiago", at: "2024-04-07T03:00Z", shiftMin: -60 },
  { zone: "America/Havana", at: "2024-11-03T05:00Z", shiftMin: -60 },
];
