import type { filtersEn } from '../en/filters';

export const filtersEs: typeof filtersEn = {
  status: 'Estado',
  dates: { any: 'Cualquier fecha', pick: 'Elegir fecha', label: 'Fecha' },
  showAll: 'Mostrar todo',
  noMatch: { title: 'No hay coincidencias', body: 'Prueba con otro estado, otra fecha u otra búsqueda.' },
};
