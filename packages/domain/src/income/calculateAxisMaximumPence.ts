const MIN_AXIS_MAXIMUM_PENCE = 1000;

/** The top of a chart's axis: at least each of `amountsPence`, and twice an amount with one significant digit. */
export function calculateAxisMaximumPence(amountsPence: readonly number[]): number {
  const midpointPence = Math.max(MIN_AXIS_MAXIMUM_PENCE, ...amountsPence) / 2;
  const stepPence = 10 ** Math.floor(Math.log10(midpointPence));
  return 2 * Math.ceil(midpointPence / stepPence) * stepPence;
}
