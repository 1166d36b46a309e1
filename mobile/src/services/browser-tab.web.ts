/** Makes the browser ask before it closes or reloads the page, until the returned function is called. */
export function warnBeforeClosing(): () => void {
  const object = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', object);
  return () => window.removeEventListener('beforeunload', object);
}

/** So that the next person to sign in starts at Home. */
export const forgetAddress = (): void => history.replaceState(null, '', '/app/');

export const reloadPage = (): void => location.reload();
