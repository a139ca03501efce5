// SCAFFOLD
import type { Printer } from '../services/Printer.ts';

export const nativePrinter: Printer = {};
