// SCAFFOLD
export function BookingRequestNotice(): null {
  return null;
}
