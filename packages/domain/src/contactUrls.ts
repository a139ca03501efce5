import { formatAddressLine } from './text.ts';

export function buildCallUrl(e164Number: string): string {
  return `tel:${e164Number}`;
}

export function buildWhatsAppUrl(e164Number: string, message?: string): string {
  const chatUrl = `https://wa.me/${e164Number.slice(1)}`;
  return message ? `${chatUrl}?text=${encodeURIComponent(message)}` : chatUrl;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email}`;
}

export function buildDirectionsUrl(addressText: string, provider: 'apple' | 'google'): string {
  const destination = encodeURIComponent(formatAddressLine(addressText));
  if (provider === 'apple') return `https://maps.apple.com/?daddr=${destination}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
