import { isEnglishText } from '../language';

describe('isEnglishText', () => {
  test.each([
    'The café in Los Angeles serves a la carte.',
    'buy milk, call dentist, renew passport',
    'Q3 roadmap: SSO, billing API, mobile beta',
    'The word 家 means home in both languages.',
  ])('accepts "%s"', (text) => expect(isEnglishText(text)).toBe(true));

  test.each([
    'comprar pan y llamar al dentista',
    'Il faut arroser les plantes le matin.',
    'Termin beim Zahnarzt, Brot und Milch kaufen',
    'Você precisa de mais tempo para escrever.',
    'Kirjoittaminen vaatii päivittäistä harjoittelua ja kärsivällisyyttä.',
    'Пишите каждый день понемногу.',
    '我每周用PDF和GitHub整理食谱。',
    'اكتب كل يوم قليلا.',
    'हर दिन थोड़ा लिखें।',
  ])('rejects "%s"', (text) => expect(isEnglishText(text)).toBe(false));
});
