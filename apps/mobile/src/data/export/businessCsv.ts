import { formatCsv } from '@dog-walker/domain/export/formatCsv.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import { formatPhoneNumber } from '@dog-walker/domain/phoneNumber.ts';
import type { Reader } from '../../database/Database.ts';
import { getWalker, listPriceListItems } from '../walker/walkerQueries.ts';

export async function buildBusinessCsv(reader: Reader): Promise<string> {
  return formatCsv([await getWalker(reader)], {
    Business: (walker) => walker.businessName,
    Name: (walker) => walker.name,
    Email: (walker) => walker.email,
    Phone: (walker) => formatPhoneNumber(walker.phone ?? ''),
    Address: (walker) => walker.addressText,
    'Walk rate (£)': (walker) => formatPoundsInput(walker.defaultWalkRatePence),
    'Extra dog on a walk (£)': (walker) => formatPoundsInput(walker.extraDogWalkRatePence),
    'Sit rate (£)': (walker) => formatPoundsInput(walker.defaultSitRatePerNightPence),
    'Extra dog on a sit (£)': (walker) => formatPoundsInput(walker.extraDogSitRatePence),
    'Payment terms (days)': (walker) => walker.termsDays,
    'Bank details': (walker) => walker.bankText,
    'Invoice prefix': (walker) => walker.invoicePrefix,
    'Boarding licence': (walker) => walker.boardingLicenceNumber,
    'Booking page introduction': (walker) => walker.bookingPageIntroduction,
  });
}

export async function buildPriceListCsv(reader: Reader): Promise<string> {
  return formatCsv(await listPriceListItems(reader), {
    Service: (item) => item.name,
    Minutes: (item) => item.durationMin,
    'Rate (£)': (item) => formatPoundsInput(item.ratePence),
    'Extra dog (£)': (item) => formatPoundsInput(item.extraDogRatePence),
  });
}
