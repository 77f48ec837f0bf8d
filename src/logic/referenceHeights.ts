import type { Sport } from './profile';

export interface ReferenceHeight {
  label: string;
  heightCm: number;
}

export const REFERENCE_HEIGHTS: Record<Sport, ReferenceHeight[]> = {
  volleyball: [
    { label: 'Women’s net', heightCm: 224 },
    { label: 'Men’s net', heightCm: 243 },
  ],
  basketball: [{ label: 'Hoop', heightCm: 305 }],
};
