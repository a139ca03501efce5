// SCAFFOLD
import type { LocationService } from '../services/LocationService.ts';

export const nativeLocationService: LocationService = {};
