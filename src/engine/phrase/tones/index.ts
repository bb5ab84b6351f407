import type { Tone } from '../../types';
import type { TonePhrases } from '../types';
import { AUTHORITATIVE_PHRASES } from './authoritative';
import { CASUAL_PHRASES } from './casual';
import { DIRECT_PHRASES } from './direct';
import { EDUCATIONAL_PHRASES } from './educational';
import { INSPIRATIONAL_PHRASES } from './inspirational';
import { PROFESSIONAL_PHRASES } from './professional';

export const TONE_PHRASES: Record<Tone, TonePhrases> = {
  professional: PROFESSIONAL_PHRASES,
  casual: CASUAL_PHRASES,
  educational: EDUCATIONAL_PHRASES,
  authoritative: AUTHORITATIVE_PHRASES,
  inspirational: INSPIRATIONAL_PHRASES,
  direct: DIRECT_PHRASES,
};
