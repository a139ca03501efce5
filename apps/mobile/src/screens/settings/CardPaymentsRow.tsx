// SCAFFOLD
export function CardPaymentsRow(_props: { walker: unknown }): null {
  return null;
}
