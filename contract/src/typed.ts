// Schemas that read values the way Brazilians type them.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

import { type Coordinates, day, formatCount } from './fields';
import { cleanLine } from './text';

class Unreadable extends Error {}

const refuse = (message: string): never => {
  throw new Unreadable(message);
};

const typed = <Value>(
  read: (text: string) => Value,
  minLength = 1
): z.ZodType<Value, string> =>
  z
    .string()
    .overwrite(cleanLine)
    .min(minLength)
    .max(300, 'O texto é longo demais para este campo.')
    .transform((text, context) => {
      try {
        return read(text);
      } catch (error) {
        if (!(error instanceof Unreadable)) {
          throw error;
        }
        context.addIssue({ code: 'custom', message: error.message });
        return z.NEVER;
      }
    });

export const typedPhone = typed((text) => {
  const digits = text.replace(/\D/g, '');
  if (digits.length === 8 || digits.length === 9) {
    refuse('Falta o DDD. Exemplo: (68) 99912-3456.');
  }
  const phone = parsePhoneNumberFromString(text, 'BR');
  if (phone && /^\d\d[6-9]\d{7}$/.test(phone.nationalNumber)) {
    refuse('Falta o nono dígito do celular. Exemplo: (68) 99912-3456.');
  }
  return phone?.country === 'BR' && phone.isValid()
    ? String(phone.number)
    : refuse('Informe um telefone do Brasil, como (68) 99912-3456.');
});

export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatNational() ?? phone;

/** Mail programs and people put spaces or a dash in the middle. */
export const typedCode = typed((text) => {
  const digits = text.normalize('NFKC').replace(/[\s.-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : refuse('O código tem 6 dígitos.');
});

const WHOLE = String.raw`\d+|[1-9]\d{0,2}(?:\.\d{3})+`;
const withoutDots = (text: string): number => Number(text.replace(/\./g, ''));

export const typedCount = typed((text) =>
  new RegExp(`^(?:${WHOLE})$`).test(text)
    ? withoutDots(text)
    : refuse('Informe um número inteiro, sem vírgula nem sinal.')
);

/** Gives a decimal string with two places. */
export const typedPrice = typed((text) => {
  const amount = text.replace(/r\$|\s/gi, '');
  if (/^[-−–]/.test(amount)) {
    refuse('O preço não pode ser negativo.');
  }
  if (/^\d+,\d{3}$/.test(amount)) {
    refuse('Depois da vírgula vêm só os centavos. Exemplo: 1.250,00.');
  }
  const [, reais = '', cents = ''] =
    new RegExp(`^(${WHOLE})(?:,(\\d{1,2}))?$`).exec(amount) ??
    /^(\d+)\.(\d{1,2})$/.exec(amount) ??
    refuse('Informe um preço como 1.250,50.');
  return withoutDots(reais) < 1_000_000
    ? `${withoutDots(reais)}.${cents.padEnd(2, '0')}`
    : refuse('O preço máximo é R$ 999.999,99.');
});

export function formatPrice(price: string): string {
  const [reais, cents] = price.split('.');
  return `R$ ${formatCount(Number(reais))},${cents}`;
}

const twoDigits = (digits: string): string => digits.padStart(2, '0');

export const typedDay = typed((text) => {
  const [, date = '', month = '', year = ''] =
    /^(\d\d?) ?[/.-] ?(\d\d?) ?[/.-] ?(\d{4}|\d\d)$/.exec(text) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(text) ??
    refuse('Informe a data como DD/MM/AAAA.');
  const iso = `${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(date)}`;
  return z.iso.date().safeParse(iso).success
    ? iso
    : refuse('Esta data não existe no calendário.');
}).pipe(day);

export const typedTime = typed((text) => {
  const [, hours = '', minutes = '00'] =
    /^(\d\d?) ?[h:.]? ?(\d\d)? ?(?:hs?|min)?$/i.exec(
      text.replace(/^(\d)(\d\d)$/, '0$1$2')
    ) ?? refuse('Informe a hora como 09:30 ou 9h30.');
  return Number(hours) < 24 && Number(minutes) < 60
    ? `${twoDigits(hours)}:${minutes}`
    : refuse('A hora vai de 00:00 a 23:59.');
});

const DECIMAL = String.raw`([-+]?\d+(?:[.,]\d+)?)°?`;
const POINT_DECIMAL = String.raw`([-+]?\d+\.\d+)`;
const COMMA_DECIMAL = String.raw`([-+]?\d+,\d+)`;
const COORDINATE_FORMS = [
  `^${DECIMAL}(?: ?[;,] | ?;| | ?,(?=-))${DECIMAL}$`,
  `^${POINT_DECIMAL},${POINT_DECIMAL}$`,
  `^${COMMA_DECIMAL},${COMMA_DECIMAL}$`,
].map((form) => new RegExp(form));

export const typedCoordinates = typed((text): Coordinates => {
  if (!text) {
    return { latitude: null, longitude: null };
  }
  if (/https?:|www\.|goo\.gl/i.test(text)) {
    refuse('Links não são aceitos. Copie os dois números do mapa.');
  }
  const pair = text.replace(/[−–]/g, '-').replace(/[()]/g, '').trim();
  const match =
    COORDINATE_FORMS.map((form) => form.exec(pair)).find(Boolean) ??
    refuse('Informe latitude e longitude, como -9.97499, -67.8243.');
  const [latitude = 0, longitude = 0] = match
    .slice(1)
    .map((part) => Number(part.replace(',', '.')));
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : refuse('A latitude vai de -90 a 90 e a longitude, de -180 a 180.');
}, 0);

export const formatCoordinates = (place: Coordinates): string =>
  place.latitude === null ? '' : `${place.latitude}, ${place.longitude}`;
