/** The room for hour labels and at the right edge. Every row of the calendar uses it, so that the days line up. */
export const gridMargins = { paddingLeft: 44, paddingRight: 6 } as const;
