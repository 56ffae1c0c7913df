import type { Units } from '@/types/profile';

export const KG_PER_LB = 0.45359237;

export function fromKg(kg: number, units: Units): number {
  return units === 'lb' ? kg / KG_PER_LB : kg;
}

export function toKg(value: number, units: Units): number {
  return units === 'lb' ? value * KG_PER_LB : value;
}
