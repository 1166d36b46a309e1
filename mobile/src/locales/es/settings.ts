import type { settingsEn } from '../en/settings';

export const settingsEs: typeof settingsEn = {
  language: { title: 'Idioma', device: 'El del dispositivo', en: 'English', es: 'Español' },
  account: 'Cuenta',
  password: {
    title: 'Cambiar la contraseña',
    current: 'Contraseña actual',
    changed: 'Tu contraseña se cambió',
  },
  signOut: {
    label: 'Cerrar sesión',
    question: '¿Cerrar la sesión ahora?',
    anyway: 'Salir de todos modos',
    stay: 'Seguir aquí',
    items_one: 'Falta enviar {{count}} elemento.',
    items_other: 'Falta enviar {{count}} elementos.',
    positions: 'Falta enviar algunas de tus posiciones.',
    kept: 'Lo pendiente se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
    onTrip: 'Tu viaje está activo y tu coordinador dejará de ver dónde estás.',
  },
};
