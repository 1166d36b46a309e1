/** The logo on a 64-unit square: a van with a tick on its side. The app and its icons are drawn from these paths. */
export const vanMark = {
  van: 'M14 18h20a4 4 0 0 1 4 4v2h6.2a4 4 0 0 1 3.2 1.6l5.8 7.7a4 4 0 0 1 .8 2.4V40a3 3 0 0 1-3 3h-.6a7 7 0 0 0-13.8 0h-9.2a7 7 0 0 0-13.8 0H13a3 3 0 0 1-3-3V22a4 4 0 0 1 4-4z',
  wheels: 'M20.5 39.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9zM43.5 39.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9z',
  windscreen: 'M40 27.5h3.7l4.2 5.5H40z',
  tick: 'M18 28.5l4.2 4.2 8-8.4',
};
