// SCAFFOLD
export function AutopilotSection(_props: { walker: unknown }): null {
  return null;
}
