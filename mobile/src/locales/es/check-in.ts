import type { checkInEn } from '../en/check-in';

export const checkInEs: typeof checkInEn = {
  action: 'Registrar llegada',
  prompt: 'Estás en {{name}}. Registra la llegada',
  ring: 'Tu posición respecto al círculo de 200 m',
  metres: '{{metres}} m',
  accuracy: 'Precisión ±{{metres}} m',
  range: {
    accepted: 'Dentro del radio',
    too_far: 'Fuera del radio',
    weak_gps: 'GPS débil',
    searching: 'Buscando GPS…',
    blind: 'Sin ubicación',
  },
  sampling: 'Buscando una posición mejor… {{seconds}} s',
  noPosition: 'Sin posición GPS. Sal al exterior o acércate a una ventana',
  remembered: 'Sin lectura nueva del GPS: se usó la última posición de este teléfono',
  wrongPin: '¿Estás en la puerta correcta? Pide a tu coordinador que mueva el punto y reintenta.',
  pinMoved: 'Tu coordinador movió el punto. Registra la llegada en el nuevo lugar.',
  forReview: 'Tomar firma para revisión',
  formerHelper: 'El ayudante',
  byYou: 'Registraste la llegada a las {{time}}',
  byOther: '{{name}} registró la llegada a las {{time}}',
};
