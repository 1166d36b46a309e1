import type { trackingEn } from '../en/tracking';

export const trackingEs: typeof trackingEn = {
  notice: { title: 'Compartiendo tu ubicación', body: 'Solo mientras tu viaje esté activo.' },
  line: {
    good: 'Compartiendo tu ubicación',
    searching: 'Compartiendo, buscando GPS…',
    weak: 'Compartiendo, con GPS débil',
    paused: 'Ubicación en pausa',
    fault: 'No se está compartiendo',
  },
  goodHint: 'Tu coordinador te ve hasta que termine el viaje.',
  faultHint: 'Tu coordinador no puede ver dónde estás.',
  weakHint: 'Deja el teléfono cerca de una ventana.',
  browser: 'Deja esta página abierta para compartir. La pantalla no se apaga.',
  problem: {
    gps_off: 'El GPS está apagado. Activa la ubicación en este dispositivo',
    not_asked: 'Para compartir y registrar llegadas hace falta tu ubicación',
    denied: 'El permiso de ubicación está denegado',
    approximate: 'Solo se permite la ubicación aproximada. Activa la ubicación precisa',
    insecure: 'Esta página no usa HTTPS y el navegador oculta tu ubicación. Pide la dirección segura a tu coordinador',
    not_started: 'El teléfono no permitió empezar a compartir',
  },
  browserSettings: 'Toca el icono junto a la barra de direcciones, abre los ajustes del sitio y permite la ubicación.',
  mend: { allow: 'Permitir ubicación', settings: 'Abrir ajustes', again: 'Intentar de nuevo' },
  pause: {
    title: '¿Pausar la ubicación?',
    body: 'Tu coordinador verá lo que escribas. Podrás seguir registrando llegadas.',
    field: '¿Por qué la pausas?',
    confirm: 'Pausar',
  },
  ready: {
    title: 'Antes de salir',
    permitted: 'Ubicación permitida',
    gps: 'GPS encendido',
    clock: 'Reloj en hora',
    clockAhead: 'El reloj de este dispositivo va {{by}} adelantado. Activa la hora automática',
    clockBehind: 'El reloj de este dispositivo va {{by}} atrasado. Activa la hora automática',
    battery:
      'El ahorro de batería puede cortar la ubicación. Desactívalo para esta aplicación y mantén el teléfono cargando.',
  },
  mate: {
    distance: 'A {{distance}} de ti',
    apart: 'Estás a {{distance}} de {{name}}',
    unknown: 'Posición aún desconocida',
  },
};
